// Entry point.
import type { GatewayFeatures } from '../features';

export function serveLivePort(_features: GatewayFeatures): void {}
