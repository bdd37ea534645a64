// Entry point.
import type { GatewayFeatures } from '../features';

export function serveStreamUplinks(_features: GatewayFeatures): void {}
