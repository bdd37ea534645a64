// The incident's summary as a PDF, for an insurer or a court.
import { fromKm, SECOND } from '@fleet/core/common';
import { cameraLabels } from '@fleet/core/devices';
import { sensorReadings, speedText, TRACE_MARGIN } from '@fleet/core/evidence';
import {
  describeStep,
  eventStateLabels,
  eventTypeLabels,
  severityLabels,
} from '@fleet/core/safety';
import { blockExplanations, clipStatusLabels } from '@fleet/core/video';
import { createPdf } from '@fleet/server/platform';
import type { StoredClip } from '@fleet/server/video';
import type { Incident } from './gather';

type Pdf = PDFKit.PDFDocument;

const ink = {
  text: '#1a1a1a',
  muted: '#666666',
  rule: '#dddddd',
  trace: '#b36b00',
  mark: '#c4183c',
};
const LABEL_WIDTH = 130;
const CHART_HEIGHT = 100;
const AXIS_WIDTH = 54;

const frameOf = ({ page }: Pdf) => ({
  left: page.margins.left,
  width: page.width - page.margins.left - page.margins.right,
});

function makeRoom(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.height - pdf.page.margins.bottom) pdf.addPage();
}

function heading(pdf: Pdf, text: string, bodyHeight = 30): void {
  makeRoom(pdf, 40 + bodyHeight);
  pdf.moveDown(1.1).font('bold').fontSize(12).fillColor(ink.text).text(text, frameOf(pdf).left);
  pdf.font('regular').fontSize(9).moveDown(0.5);
}

function fact(pdf: Pdf, label: string, value: string): void {
  makeRoom(pdf, 30);
  const { left, width } = frameOf(pdf);
  const top = pdf.y;
  pdf
    .fillColor(ink.muted)
    .text(label, left, top, { width: LABEL_WIDTH - 8, height: 12, ellipsis: true });
  pdf
    .fillColor(ink.text)
    .text(value || '–', left + LABEL_WIDTH, top, { width: width - LABEL_WIDTH });
  pdf.moveDown(0.4);
}

function speedTrace(pdf: Pdf, { track, event, org: { unit } }: Incident): void {
  const at = Date.parse(event.ts);
  if (track.length < 2) return;
  heading(pdf, 'Speed', CHART_HEIGHT + 30);
  const frame = frameOf(pdf);
  const [left, width, top] = [frame.left + AXIS_WIDTH, frame.width - AXIS_WIDTH, pdf.y + 4];
  const topKmh =
    (Math.floor(fromKm(Math.max(...track.map((fix) => fix.speedKmh)), unit) / 20) + 1) *
    (20 / fromKm(1, unit));
  const yOf = (kmh: number) => top + CHART_HEIGHT * (1 - kmh / topKmh);

  pdf.fillColor(ink.muted).lineWidth(0.5);
  for (const kmh of [0, topKmh / 2, topKmh]) {
    pdf
      .moveTo(left, yOf(kmh))
      .lineTo(left + width, yOf(kmh))
      .stroke(ink.rule);
    pdf.text(speedText(kmh, unit), frame.left, yOf(kmh) - 5, {
      width: AXIS_WIDTH - 6,
      align: 'right',
    });
  }
  pdf
    .moveTo(left + width / 2, top)
    .lineTo(left + width / 2, yOf(0))
    .stroke(ink.mark);
  pdf
    .save()
    .rect(left, top - 2, width, CHART_HEIGHT + 4)
    .clip();
  for (const [index, { ts, speedKmh, afterGap }] of track.entries()) {
    const x = left + (width / 2) * (1 + (ts - at) / TRACE_MARGIN);
    pdf[index === 0 || afterGap ? 'moveTo' : 'lineTo'](x, yOf(speedKmh));
  }
  pdf.lineWidth(1.5).stroke(ink.trace).restore();
  const marginS = TRACE_MARGIN / SECOND;
  pdf.text(`${marginS} s before`, left, yOf(0) + 6, { width });
  pdf.text('Event', left, yOf(0) + 6, { width, align: 'center' });
  pdf.text(`${marginS} s after`, left, yOf(0) + 6, { width, align: 'right' });
}

function describeClip(clip: StoredClip, time: (at: string) => string): string {
  if (clip.blocked) return 'Withheld: the driver had not consented to monitoring';
  if (!clip.file || !clip.receivedAt) return clipStatusLabels[clip.status];
  return [
    `${clip.durationS.toFixed(1)} s from ${time(clip.startTs)}, received ${time(clip.receivedAt)}`,
    'SHA-256 of the file as received:',
    clip.file.sha256,
  ].join('\n');
}

export async function summaryPdf(incident: Incident): Promise<AsyncIterable<Buffer | string>> {
  const { org, event, plate, clips, history, block } = incident;
  const clock = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'medium',
    timeZone: org.timeZone,
  });
  const time = (at: string) => clock.format(new Date(at));
  const title = `${eventTypeLabels[event.type]}, ${event.vehicleLabel}`;
  const pdf = await createPdf(title);

  pdf.fillColor(ink.muted).text(`${org.name} · Incident summary`);
  pdf.font('bold').fontSize(20).fillColor(ink.text).text(title);
  heading(pdf, 'Event');
  fact(pdf, 'Time', `${time(event.ts)} in ${org.timeZone} (${event.ts})`);
  fact(
    pdf,
    'Severity and state',
    `${severityLabels[event.severity]}, ${eventStateLabels[event.state].toLowerCase()}`,
  );
  fact(pdf, 'Plate', plate);
  fact(pdf, 'Driver', event.driverName ?? 'None linked');
  fact(
    pdf,
    'Position',
    event.lat === null ? 'No fix' : `${event.lat.toFixed(6)}, ${event.lon?.toFixed(6)}`,
  );
  for (const { label, value } of sensorReadings(event, org.unit)) fact(pdf, label, value);
  speedTrace(pdf, incident);

  if (clips.length > 0 || block) heading(pdf, 'Video');
  for (const clip of clips) {
    fact(
      pdf,
      `${cameraLabels[clip.camera]} camera${clip.kind === 'extra' ? ', extra' : ''}`,
      describeClip(clip, time),
    );
  }
  if (block) fact(pdf, 'Privacy', blockExplanations[block]);

  if (history.length > 0) heading(pdf, 'History');
  for (const step of history) {
    fact(pdf, time(step.at), describeStep(step) + (step.action === 'note' ? `: ${step.text}` : ''));
  }

  heading(pdf, 'This export');
  fact(pdf, 'Made', `${time(incident.exportedAt)} by ${incident.exportedBy}`);
  fact(pdf, 'Event id', event.id);
  const copies = 'The clips hold the received pictures, not re-encoded and without sound.';
  const originals = incident.originals ? ' Files named "original" are exactly as received.' : '';
  fact(pdf, 'Files', `${copies}${originals} SHA256SUMS lists the hash of every other file.`);
  pdf.end();
  return pdf;
}
