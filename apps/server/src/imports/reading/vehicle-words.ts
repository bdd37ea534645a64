// Reads a vehicle's plate, type and status as fleet lists spell them.
import type { VehicleType } from '@fleet/core/fleet';
import { quoted, RowProblem } from './problems';
import { choiceReader, readCode } from './values';

/** Undefined for the words that stand in for a plate. `isAlone` if the rest of its row is empty. */
export function readPlate(text: string, isAlone: boolean): string | undefined {
  if (/^(n\.?a\.?|no (plate|tag|reg)s?|(not |un)(registered|plated)|pending)$/i.test(text)) return;
  if (/^(\d{4}-\d\d-\d\d|\d\d?\/\d\d?\/(\d\d){1,2})$/.test(text)) {
    throw new RowProblem(`${quoted(text)} is a date. Check which column holds the plate.`);
  }
  if (isAlone && /\p{L}\p{Ll}{3}([ :]|$)/u.test(text)) {
    throw new RowProblem(`${quoted(text)} looks like a note. If it is a plate, use capitals.`);
  }
  return readCode(text);
}

/** The first line with a word of the text wins: a "van trailer" is no van, a "tipper van" is one. */
const typeWords: [VehicleType, string][] = [
  ['truck', 'tractor trailer|car transporter'],
  ['other', 'other|(semi)?trailer|fork ?lift|(farm|agricultural|lawn) tractor|(golf|club) cart?'],
  ['bus', '(mini|midi|school|auto)?bus|(motor)?coach'],
  ['van', '(mini|step|cargo|panel)?van|lcv|light commercial'],
  ['truck', 'truck|lorry|lorries|pick ?up|ute|semi|tractor|hgv|lgv|lkw|camion|prime mover'],
  ['car', 'car|auto(mobile)?|sedan|saloon|hatch(back)?|coupe|suv|mpv|crossover|sport utility|pkw'],
  ['van', 'transporter|sprinter|transit|luton'],
  ['truck', 'rigid|artic(ulated)?|tipper|dump|flat ?bed|dropside|curtain ?sider|reefer|tanker'],
  ['truck', 'day cab|sleeper|rcv|refuse|packer|gritter|wrecker|pumper|fire engine'],
  ['bus', 'shuttle'],
  ['car', 'wagon|estate|taxi|patrol'],
  ['other', 'vehicle|equipment|plant|ambulance|motor(cycle|bike)|moped|scooter|quad|[au]tv|cart'],
  ['other', 'boat|mower|sweeper|loader|backhoe|excavator|digger|grader|roller|(bull)?dozer|crane'],
  ['other', 'telehandler|lift|chipper|generator|compressor'],
];
const typePatterns = typeWords.map(
  ([type, words]) => [type, new RegExp(` (${words})(e?s)? `)] as const,
);

export function readType(text: string): VehicleType {
  const letters = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  const words = ` ${letters} `.replace(/\P{L}+/gu, ' ');
  const [type] = typePatterns.find(([, pattern]) => pattern.test(words)) ?? [];
  if (type) return type;
  throw new RowProblem(`${quoted(text)} is not a vehicle type. Use car, van, truck, bus, other.`);
}

const statuses = choiceReader('status', {
  active: 'in use, available, operational, in operation, on road, live, current, assigned, spare',
  in_service:
    'in workshop, workshop, in shop, shop, maintenance, in maintenance, under maintenance, ' +
    'repair, in repair, under repair, out of service, off road, vor, down',
  retired: 'sold, inactive, disposed, scrapped, archived, decommissioned, surplus, written off',
});

const isInService = (text: string) => /^in[ -]?service$/i.test(text);

/** "In service" means "in use" as often as "being serviced", unless the list has a word for that. */
export function statusReader(column: readonly string[]) {
  const meansActive = [...new Set(column)].some(
    (text) => !isInService(text.replace('_', ' ')) && statuses.find(text) === 'in_service',
  );
  return (text: string) => {
    if (!isInService(text)) return statuses.read(text);
    if (meansActive) return 'active';
    throw new RowProblem(`${quoted(text)} is ambiguous. Write Active or In workshop.`);
  };
}
