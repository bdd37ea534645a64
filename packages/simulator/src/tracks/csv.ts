// Reads a track from CSV as loggers and spreadsheets save it.
import { toKm } from '@fleet/core/common';
import { CsvError, type Info, parse } from 'csv-parse/sync';
import { KMH_PER_METER_A_SECOND, type TrackRow } from './row';

const speedUnits: Record<string, number> = {
  speed: 1,
  speedkmh: 1,
  speedkph: 1,
  speedmph: toKm(1, 'mi'),
  speedms: KMH_PER_METER_A_SECOND,
  speedmps: KMH_PER_METER_A_SECOND,
  speedknots: 1.852,
};

const headers = {
  ts: ['ts', 'timestamp', 'datetime', 'fixtime', 'timeutc', 'time'],
  date: ['date'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'lng', 'long', 'longitude'],
  speed: Object.keys(speedUnits),
  heading: ['heading', 'course', 'bearing'],
  ignition: ['ignition'],
};
type Field = keyof typeof headers;

const headerKey = (cell: string) => cell.toLowerCase().replace(/[^a-z]/g, '');

function findHeader(lines: string[]) {
  for (const [index, line] of lines.slice(0, 50).entries()) {
    for (const delimiter of [',', ';', '\t', '|']) {
      const keys = line.split(delimiter).map(headerKey);
      const has = (field: Field) => keys.some((key) => headers[field].includes(key));
      if (has('lat') && has('lon') && (has('ts') || has('date'))) return { index, delimiter };
    }
  }
  throw new Error('No row names the columns. It needs at least ts, lat and lon.');
}

function recordsOf(lines: string[], { index, delimiter }: ReturnType<typeof findHeader>) {
  try {
    return parse(lines.slice(index).join('\n'), {
      delimiter,
      info: true,
      trim: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    }) as unknown as { record: string[]; info: Info }[];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(`Line ${index + Number(error.lines)} has a stray quotation mark.`, {
      cause: error,
    });
  }
}

export function csvRows(text: string): TrackRow[] {
  const lines = text.split(/\r\n|\r|\n/);
  const found = findHeader(lines);
  const [header, ...records] = recordsOf(lines, found);
  const keys = header!.record.map(headerKey);
  const keyOf = (field: Field) => headers[field].find((key) => keys.includes(key));
  const columns = new Map(
    (Object.keys(headers) as Field[]).map((field) => [field, keys.indexOf(keyOf(field) ?? '?')]),
  );

  return records
    .filter(({ record }) => record.map(headerKey).join() !== keys.join())
    .map(({ record, info }) => {
      const where = `Line ${found.index + info.lines}`;
      if (record.slice(keys.length).some(Boolean)) {
        throw new Error(`${where} has more cells than the header. Quote values with a comma.`);
      }
      const cell = (field: Field) => record[columns.get(field)!]?.trim() ?? '';
      const clockOnly = /^(\d\d?:|$)/.test(cell('ts'));
      return {
        where,
        ts: clockOnly ? `${cell('date')} ${cell('ts')}`.trim() : cell('ts'),
        lat: cell('lat'),
        lon: cell('lon'),
        speed: cell('speed'),
        speedUnit: speedUnits[keyOf('speed') ?? 'speed']!,
        heading: cell('heading'),
        ignition: cell('ignition'),
      };
    });
}
