// The app's entry point.
import './lib/timeZones';
import { config } from 'zod';
import 'expo-router/entry';

// Zod would try to compile schemas with eval, which the console's content policy forbids.
// This runs before the first route loads, and so before any schema is made.
config({ jitless: true });
