// Works out whose due dates a list gives, and for what.
import { itemChanges, titleKey } from '@fleet/core/compliance';
import type { ImportField } from '@fleet/core/imports';
import { topicOf, wordKey } from '../reading/headers';
import { quoted, RowProblem } from '../reading/problems';
import {
  headerOf,
  passForm,
  readRows,
  repeatGuard,
  required,
  type Row,
  type Source,
} from '../reading/rows';
import { choiceReader } from '../reading/values';
import { lookup, vehicleLookup, type KnownDriver, type KnownVehicle } from './lookup';

const kinds = choiceReader('kind', {
  license: 'document, permit, renewal',
  inspection: 'test, check',
  service: 'maintenance',
  coaching: 'training',
});

const subjectTypes = choiceReader('subject', { vehicle: 'asset', driver: 'person' });

export function planDueDates(
  source: Source,
  known: { vehicles: readonly KnownVehicle[]; drivers: readonly KnownDriver[] },
) {
  const lookups = {
    vehicle: vehicleLookup(known.vehicles),
    driver: lookup('driver', known.drivers, ['id', 'licenseNo', 'name']),
  };
  const refuseRepeat = repeatGuard();

  function subjectOf(row: Row<ImportField<'compliance'>>): { id: string } {
    const named = {
      vehicle: row.get('vehicle'),
      driver: row.get('licenseNo') ?? row.get('driver'),
    };
    const type = row.get('subject', subjectTypes.find);
    if (type) return lookups[type].read(required(named[type] ?? row.get('subjectId'), type));

    // A "Subject" column holds either the word vehicle or driver, or the subject itself.
    const either =
      named.vehicle || named.driver ? undefined : (row.get('subjectId') ?? row.get('subject'));
    const [subject, other] = (['vehicle', 'driver'] as const).flatMap((kind) => {
      const name = named[kind];
      return (name ? lookups[kind].read(name) : either && lookups[kind].find(either)) || [];
    });
    if (other && subject) {
      throw new RowProblem('The row names a vehicle and a driver. Say which in a Subject column.');
    }
    if (subject) return subject;
    throw new RowProblem(
      `No vehicle or driver matches ${quoted(required(either, 'vehicle or driver'))}.`,
    );
  }

  // A list with a column of dates for each requirement says in the header what is due.
  const hasTitles = (source.columns.title ?? source.columns.kind) !== undefined;
  const topic = hasTitles ? '' : topicOf(headerOf(source, 'dueDate'));
  const needs: ImportField<'compliance'>[][] = [
    ['vehicle', 'driver', 'licenseNo', 'subjectId', 'subject'],
    ['dueDate'],
  ];
  if (!topic) needs.push(['title', 'kind']);

  return readRows({ kind: 'compliance', needs, dates: ['dueDate'] }, source, (row) => {
    if (/^(done|completed?|closed)$/i.test(row.get('state') ?? '')) {
      throw new RowProblem('It is already done. Only what is still due is imported.');
    }
    const subjectId = subjectOf(row).id;
    const titled = row.get('title');
    // Without a title, a "Type" such as "Insurance" or "Permit" is the title.
    const what = titled ?? required(topic || row.get('kind'), 'title');
    const kind = (titled ? row.get('kind', kinds.read) : kinds.find(what)) ?? null;
    const title = titled ?? (wordKey(what) === kind ? undefined : what);
    const dueDate = required(row.date('dueDate'), 'due date');
    passForm('compliance', itemChanges, { title });
    refuseRepeat(`${subjectId} ${titleKey(what)}`, row.number, quoted(what));
    return { row: row.number, subjectId, kind, title: title ?? null, dueDate };
  });
}
