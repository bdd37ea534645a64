// Compliance: requirements, items, and the rules that say where each vehicle and driver stands.
export * from './checks';
export * from './items';
export * from './overview';
export * from './presets';
export * from './records';
export * from './recurrence';
export * from './reminders';
export * from './requirements';
export * from './states';
export * from './usage';
