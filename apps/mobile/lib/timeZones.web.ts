// Browsers know their time zones.
export {};
