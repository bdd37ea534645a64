// Entry point.
import type { GatewayFeatures } from '../features';

export function serveOsmand(_features: GatewayFeatures): void {}
