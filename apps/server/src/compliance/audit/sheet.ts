// Headings and tables that flow over the pages of a PDF, each page with a numbered footer.
import { createPdf } from '@fleet/server/platform';

const inks = { text: '#1a1a1a', muted: '#5c5c5c', alarm: '#b3122f', rule: '#d0d0d0' };
const CELL_GAP = 8;
const ROW_PADDING = 3;

export interface Cell {
  text: string;
  alarm?: boolean;
}

export async function createSheet(title: string) {
  const pdf = await createPdf(title);
  const { left, right } = pdf.page.margins;
  const width = pdf.page.width - left - right;
  let pages = 0;
  let section: string | undefined;

  function footer() {
    const { x, y } = pdf;
    pdf.font('regular').fontSize(8).fillColor(inks.muted);
    pdf.text(`${title} · page ${++pages}`, left, pdf.page.maxY() + 16, { lineBreak: false });
    if (section) pdf.text(`${section}, continued`, left, y - 20, { lineBreak: false });
    Object.assign(pdf, { x, y });
  }
  function newPage() {
    pdf.addPage();
    footer();
  }
  function needRoom(height: number): boolean {
    const fits = pdf.y + height <= pdf.page.maxY();
    if (!fits) newPage();
    return fits;
  }
  function write(text: string, size: number, font: string, ink: keyof typeof inks) {
    needRoom(pdf.font(font).fontSize(size).heightOfString(text, { width }));
    pdf.font(font).fontSize(size).fillColor(inks[ink]).text(text, left, pdf.y, { width });
  }

  function heading(text: string, size: number) {
    // A heading never stands alone at the foot of a page.
    if (needRoom(7 * size)) pdf.y += size;
    write(text, size, 'bold', 'text');
    pdf.y += ROW_PADDING;
  }

  /** `columns` maps each title to its share of the width. */
  function table(columns: Record<string, number>, rows: Cell[][]) {
    const widths = Object.values(columns).map((share) => share * width);
    function draw(cells: Cell[], font: string) {
      const setFont = () => pdf.font(font).fontSize(9);
      const boxes = widths.map((each) => ({ width: each - CELL_GAP }));
      setFont();
      const height = Math.max(
        ...cells.map(({ text }, index) => pdf.heightOfString(text, boxes[index])),
      );
      if (!needRoom(height + 2 * ROW_PADDING) && cells !== header) draw(header, 'bold');
      const top = pdf.y + ROW_PADDING;
      let x = left;
      for (const [index, { text, alarm }] of cells.entries()) {
        setFont().fillColor(alarm ? inks.alarm : inks.text);
        pdf.text(text, x, top, boxes[index]);
        x += widths[index] ?? 0;
      }
      pdf.y = top + height + ROW_PADDING;
      pdf
        .moveTo(left, pdf.y)
        .lineTo(left + width, pdf.y)
        .lineWidth(0.5)
        .stroke(inks.rule);
    }
    const header = Object.keys(columns).map((text) => ({ text }));
    draw(header, 'bold');
    for (const row of rows) draw(row, 'regular');
  }

  footer();
  return {
    pdf,
    table,
    heading,
    /** A heading that is repeated atop each further page that its section runs onto. */
    startSection(name: string) {
      section = undefined;
      heading(name, 14);
      section = name;
    },
    line: (text: string, ink: keyof typeof inks = 'muted') => write(text, 10, 'regular', ink),
  };
}
export type Sheet = Awaited<ReturnType<typeof createSheet>>;
