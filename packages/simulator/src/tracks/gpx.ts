// Reads a track from GPX 1.0 or 1.1, with speed and course wherever an extension keeps them.
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { KMH_PER_METER_A_SECOND, type TrackRow } from './row';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
});

/** Every element or attribute of that name below `node`, in the file's order. */
function below(node: unknown, name: string): unknown[] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, child]: [string, unknown]) =>
    key === name ? child : below(child, name),
  );
}

function parse(text: string): unknown {
  const check = XMLValidator.validate(text);
  if (check !== true) throw new Error(`Line ${check.err.line} is not valid XML: ${check.err.msg}`);
  try {
    return parser.parse(text);
  } catch (cause) {
    // The validator lets a few broken tags through.
    throw new Error('The file is not valid XML.', { cause });
  }
}

export function gpxRows(text: string): TrackRow[] {
  const rows = below(parse(text), 'trkpt').map((point, index) => {
    const read = (name: string) => String(below(point, name)[0] ?? '');
    return {
      where: `Track point ${index + 1}`,
      ts: read('time'),
      lat: read('lat'),
      lon: read('lon'),
      speed: read('speed'),
      speedUnit: KMH_PER_METER_A_SECOND,
      heading: read('course'),
      ignition: '',
    };
  });
  // Receivers drop the times from a saved route, and export it beside the recorded ones.
  const recorded = rows.filter(({ ts }) => ts !== '');
  if (recorded.length === 0 && rows.length > 0) {
    throw new Error("The file's points have no times. Export a recorded track, not a planned one.");
  }
  return recorded;
}
