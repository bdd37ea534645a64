// Recorded video: clips, the consent block on inward cameras, and the view log.
export * from './camera-block';
export * from './clip-routes';
export * from './clips';
export * from './track';
export * from './view-log';
