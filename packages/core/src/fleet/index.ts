// Vehicles, devices, drivers, and what joins them over time.
export * from './devices';
export * from './downtime';
export * from './drivers';
export * from './vehicles';
