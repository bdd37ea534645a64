// Entry point.
import type { GatewayFeatures } from '../features';

export function serveClipUploads(_features: GatewayFeatures): void {}
