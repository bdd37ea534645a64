// The OsmAnd / Traccar Client protocol.
export * from './request';
