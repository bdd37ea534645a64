// Entry point.
import type { GatewayFeatures } from '../features';

export function serveTeltonika(_features: GatewayFeatures): void {}
