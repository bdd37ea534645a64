// Simulated vehicles, the town that they drive in, and recorded tracks to replay.
export * from './motion';
export {
  type Random,
  seededRandom,
  type Site,
  TOWN_CENTER,
  TOWN_NAME,
  townSites,
  townSketch,
} from './town';
export * from './tracks';
