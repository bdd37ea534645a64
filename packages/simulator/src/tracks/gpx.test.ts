import { expect, it } from 'vitest';
import { gpxRows } from './gpx';

const track = (point: string) => `<trk><trkseg>${point}</trkseg></trk>`;
const planned = track('<trkpt lat="1" lon="1"/>');
const recorded = track('<trkpt lat="2" lon="2"><time>2027-03-08T16:15:00Z</time></trkpt>');

it('takes the recorded points of a file that also holds a planned route', () => {
  expect(gpxRows(`<gpx>${planned}${recorded}</gpx>`)).toMatchObject([
    { where: 'Track point 2', lat: '2', ts: '2027-03-08T16:15:00Z' },
  ]);
});

it('says why a planned route alone cannot be replayed', () => {
  expect(() => gpxRows(`<gpx>${planned}</gpx>`)).toThrow('have no times');
});
