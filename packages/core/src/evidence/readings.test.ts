// Sensor values as people read them.
import { expect, test } from 'vitest';
import { sensorReadings } from './readings';

test('names become labels and units, and nothing a device sent is hidden', () => {
  const sensorData = {
    leadSpeedKmh: 48.28,
    eyes_closed_ms: 1800,
    braking: false,
    g: 0.52,
    laneSide: 'left',
    raw: { axes: [1, 2], peakG: 0.6 },
  };
  expect(sensorReadings({ speedKmh: 100, sensorData }, 'mi').map(Object.values)).toEqual([
    ['Speed', '62 mph'],
    ['Lead speed', '30 mph'],
    ['Eyes closed', '1800 ms'],
    ['Braking', 'No'],
    ['G', '0.52'],
    ['Lane side', 'left'],
    ['Raw axes', '1, 2'],
    ['Raw peak', '0.6 g'],
  ]);
});
