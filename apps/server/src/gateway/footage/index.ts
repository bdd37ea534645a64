// Entry point.
import type { GatewayFeatures } from '../features';

export function serveFootagePorts(_features: GatewayFeatures): void {}
