// Vehicles that work shifts on the town's streets.
export * from './vehicle';
