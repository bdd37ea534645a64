// Where the footage is. This file lies as deep as the bundle in `dist/server` does, so one path
// serves from source, built and installed.
import { join } from 'node:path';

export const footageFolder = join(import.meta.dirname, '../../assets/footage');
