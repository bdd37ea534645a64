// Tracks as loggers and spreadsheets save them read alike, or are refused with the cause.
import { fuzzOptions, fuzzTimeoutMs, mangled } from '@fleet/protocols/testing';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readTrack, shiftTrack } from '.';

const read = (text) => shiftTrack(readTrack(Buffer.from(text)), 'start', 0);
const expected = [
  { ts: 0, lat: 52.5, lon: -1.25, speedKmh: 36, heading: 90, ignition: null },
  { ts: 5000, lat: 52.5, lon: -1.249, speedKmh: null, heading: null, ignition: null },
];
const csv = (first, second) =>
  `ts,lat,lon,speedKmh,heading\n"${first}",52.5,-1.25,36,90\n"${second}",52.5,-1.249,,\n`;

describe('reading a track', () => {
  it.each([
    ['2027-03-08T16:15:00Z', '2027-03-08T16:15:05Z'],
    ['2027-03-08T16:15:00.250+01:00', '2027-03-08T15:15:05.250Z'],
    ['2027-03-08 16:15:00+02', '2027-03-08 14:15:05'],
    ['31.03.2027 23:59:58', '01.04.2027 00:00:03'],
    ['3/8/2027 12:59:58 PM', '3/8/2027 1:00:03 PM'],
    ['8 March 2027 16:15:00', '8 March 2027 16:15:05'],
    ['1804522500', '1804522505'],
    ['1804522500000', '1804522505000'],
    ['46454.5', '46454.50005787'],
  ])('takes times written as %s', (first, second) => {
    expect(read(csv(first, second))).toEqual(expected);
  });

  it('takes a European spreadsheet with a title, empty rows and the newest row first', () => {
    const text = [
      '\uFEFFVan 7, Monday',
      '',
      'Longitude;LATITUDE;Date;Time;Speed (m/s);Course',
      '-1,249;52,5;08.03.2027;16:15:05;n/a;-1',
      ';;;;;',
      '-1,25;52,5;08.03.2027;16:15:00;10;90',
    ].join('\r\n');
    expect(read(text)).toEqual(expected);
  });

  it('takes GPX with several segments and speed in an extension', () => {
    const text = `<?xml version="1.0"?><gpx xmlns:t="urn:t"><wpt lat="1" lon="1"/><trk>
      <trkseg><trkpt lat="52.5" lon="-1.25"><time>2027-03-08T16:15:00Z</time><extensions>
        <t:point><t:speed>10</t:speed><t:course>90</t:course></t:point></extensions></trkpt></trkseg>
      <trkseg><trkpt lat="52.5" lon="-1.249"><time>2027-03-08T16:15:05Z</time></trkpt></trkseg>
      </trk></gpx>`;
    expect(read(text)).toEqual(expected);
  });

  it.each([
    [csv('01/02/2027 23:59:58', '02/02/2027 00:00:03'), /Line 3.*day or the month first/],
    [csv('2027-03-08T16:15:00Z', 'soon'), /Line 3: the time "soon" cannot be read/],
    ['ts,lat,lon\n1804522500,95,1', /Line 2: lat "95"/],
    ['ts,lat,lon\n1804522500,52,5,1,25', /Line 2 has more cells/],
    ['when,where\n1,2', /needs at least ts, lat and lon/],
    ['ts,lat,lon\n', /no track points/],
    ['</t/', /not valid XML/],
    ['<gpx><trk><trkseg><trkpt lat="1" lon="1">', /not valid XML/],
  ])('names the cause when it refuses %j', (text, message) => {
    expect(() => read(text)).toThrow(message);
  });

  it('fuzz: gives possible reports, or a refusal of its own', { timeout: fuzzTimeoutMs }, () => {
    const samples = [
      csv('2027-03-08T16:15:00+01:00', '31.03.2027 23:59:58'),
      'Van 7\nDate;Time;Lat;Lon;Ignition\n3/18/2027;1:00:03 PM;52,5;-1,25;on',
      '<gpx><trk><trkpt lat="52.5" lon="-1.25"><time>2027-03-08T16:15:00Z</time><speed>3</speed></trkpt></trk></gpx>',
    ];
    const isPossible = ({ ts, lat, lon }) =>
      Number.isFinite(ts) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    fc.assert(
      fc.property(mangled(samples.map((text) => Buffer.from(text))), (bytes) => {
        try {
          return readTrack(bytes).every(isPossible);
        } catch (error) {
          return /^(Line \d|Track point \d|The file|No row)/.test(error.message);
        }
      }),
      fuzzOptions,
    );
  });

  it('keeps the gaps between reports when it moves a track to end now', () => {
    const times = fc.uniqueArray(fc.integer({ min: 1e9, max: 2e9 }), { minLength: 1 });
    fc.assert(
      fc.property(times, (seconds) => {
        const text = ['ts,lat,lon', ...seconds.map((ts) => `${ts},1,2`)].join('\n');
        const last = Math.max(...seconds);
        expect(shiftTrack(readTrack(Buffer.from(text)), 'end', 7).map(({ ts }) => ts)).toEqual(
          seconds.toSorted((a, b) => a - b).map((ts) => (ts - last) * 1000 + 7),
        );
      }),
      { seed: 1 },
    );
  });
});
