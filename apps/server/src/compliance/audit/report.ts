// The audit pack's PDF: a summary, then each subject's status and history.
import { fromKm, type DistanceUnit } from '@fleet/core/common';
import {
  breaches,
  checkStatusLabels,
  CONSENT_KEY,
  historyActionLabels,
} from '@fleet/core/compliance';
import type { FullEntry } from '../records/history';
import type { AuditFile } from './as-of';
import type { Sheet } from './sheet';

/** To an auditor, "Open" reads as a finding. */
const statusLabels = { ...checkStatusLabels, open: 'Current' };

export const isCompliant = ({ checks }: AuditFile) =>
  checks.every(({ status }) => !breaches.includes(status));

function remarkOn(check: AuditFile['checks'][number], { consents }: AuditFile): string {
  if (check.reason) return flat(check.reason);
  if (check.key !== CONSENT_KEY) {
    return [check.isPastLimit && 'Past its usage limit', check.unfit && 'Unfit to drive']
      .filter(Boolean)
      .join('\n');
  }
  return consents
    .map(
      ({ givenOn, withdrawnOn }) =>
        `Given ${givenOn}${withdrawnOn ? `, withdrawn ${withdrawnOn}` : ''}`,
    )
    .join('\n');
}

/** Line breaks are dropped from what users typed, so that one entry always fits on a page. */
const flat = (text: string) => text.replace(/\s+/g, ' ');

function detailsOf(entry: FullEntry, unit: DistanceUnit): string {
  const { dueDate, previousDueDate, odometerKm, cost, note, documents } = entry;
  const due = entry.action === 'completed' ? 'Next due' : 'Due';
  return [
    dueDate && `${due} ${dueDate}${previousDueDate ? `, was ${previousDueDate}` : ''}`,
    odometerKm !== null &&
      `Odometer ${Math.round(fromKm(odometerKm, unit)).toLocaleString('en')} ${unit}`,
    cost !== null && `Cost ${cost.toFixed(2)}`,
    note && flat(note),
    documents.length > 0 && `Documents: ${documents.map(({ name }) => name).join(', ')}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function writeFile(sheet: Sheet, file: AuditFile, unit: DistanceUnit): void {
  const { who, leftOn, checks, history } = file;
  sheet.startSection(flat(who.label));
  sheet.line(`${who.subject === 'vehicle' ? 'Vehicle' : 'Driver'} · ${flat(who.detail)}`);
  if (leftOn) sheet.line(`Left the fleet on ${leftOn}. The status is that of that day.`);
  if (!file.wasKnown) return sheet.line('Was not yet on record on this date.');
  if (checks.length === 0) sheet.line('No requirement applied.');
  else {
    sheet.heading('Status', 10);
    sheet.table(
      { Requirement: 0.38, Status: 0.14, Due: 0.15, Remark: 0.33 },
      checks.map((check) => [
        { text: flat(check.title) },
        { text: statusLabels[check.status], alarm: breaches.includes(check.status) },
        { text: check.dueOn ?? '' },
        { text: remarkOn(check, file), alarm: check.unfit },
      ]),
    );
  }
  if (history.length === 0) return;
  sheet.heading('History', 10);
  sheet.table(
    { Date: 0.13, Event: 0.29, Details: 0.39, Entered: 0.19 },
    history.map((entry) => [
      { text: entry.day },
      {
        text: `${flat(entry.title)}\n${historyActionLabels[entry.action]}${entry.undone ? ', later undone' : ''}`,
        alarm: entry.action === 'failed' && !entry.undone,
      },
      { text: detailsOf(entry, unit) },
      { text: `${entry.userName ?? 'Automatic'}\n${entry.enteredOn}` },
    ]),
  );
}
