// Entry point.
import type { GatewayFeatures } from '../features';

export function serveJt808(_features: GatewayFeatures): void {}
