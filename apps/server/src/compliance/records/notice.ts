// The written notice that tells a driver how they are monitored, with a place to sign.
import { createPdf, type Organization } from '@fleet/server/platform';

const sections = (company: string) => [
  [
    'What is recorded',
    `Vehicles of ${company} report their position, speed, heading and ignition. They may carry a road camera, a cabin camera and a driver-monitoring camera. These raise alerts for collision risk, lane departure, pedestrians, harsh braking, speeding, fatigue, distraction and seat belt use, and save video from around each alert. Staff can also request recorded video and watch live.`,
  ],
  [
    'Why',
    'To keep you and others safe, to establish what happened in an incident, to coach drivers, and to run and maintain the fleet. Your alerts and distance driven make up a 30-day safety score.',
  ],
  [
    'Who can see it',
    `Fleet admins, managers and safety officers of ${company}. A live view sends a notice to the cab, and every viewing and download of video is logged. Video is shown without sound. If a camera records sound, only an admin can export it, and that is logged too.`,
  ],
  [
    'Your choice',
    'Without your consent, the cabin and driver-monitoring cameras of your vehicle are not viewed, and fatigue, distraction and seat belt alerts are not linked to you. Position tracking, the road camera and road alerts continue. You can withdraw your consent at any time by telling your fleet admin; it applies from that day on.',
  ],
  [
    'Your data',
    'Ask your fleet admin how long data is kept, for a copy of the data about you, or to have it corrected or erased.',
  ],
  [
    'Consent',
    'I have read this notice, and I consent to the use of the cabin and driver-monitoring cameras as it describes.',
  ],
];

export async function monitoringNotice(
  org: Organization,
  driver: { name: string; licenseNo: string },
) {
  const title = 'Notice of vehicle and driver monitoring';
  const pdf = await createPdf(title);
  pdf.font('regular').text(org.name).moveDown(0.3);
  pdf.font('bold').fontSize(18).text(title).moveDown(0.3);
  pdf.font('regular').fontSize(11).text(`For ${driver.name}, license ${driver.licenseNo}`);
  for (const [heading = '', text = ''] of sections(org.name)) {
    pdf.moveDown().font('bold').fontSize(11).text(heading).moveDown(0.2);
    pdf.font('regular').fontSize(10).text(text, { lineGap: 2 });
  }
  const { left } = pdf.page.margins;
  const y = pdf.moveDown(4).y;
  for (const [label, x, width] of [
    ['Signature', left, 300],
    ['Date', left + 330, 160],
  ] as const) {
    pdf
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.5)
      .stroke()
      .text(label, x, y + 4);
  }
  pdf.end();
  return pdf;
}
