// Entry point.
import type { GatewayFeatures } from '../features';

export function serveEventIngest(_features: GatewayFeatures): void {}
