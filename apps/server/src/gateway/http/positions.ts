// Entry point.
import type { GatewayFeatures } from '../features';

export function servePositionIngest(_features: GatewayFeatures): void {}
