// Entry point.
import type { GatewayFeatures } from '../features';

export function serveCommandPolls(_features: GatewayFeatures): void {}
