// Headings and tables that flow over the pages of a PDF, each page with a numbered footer.
import { createPdf } from '@fleet/server/platform';
import { createTypeCase, type TextStyle } from './type-case';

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
  const set = createTypeCase(pdf);
  let pages = 0;
  let section: string | undefined;

  function startPage() {
    const { x, y } = pdf;
    pdf.lineWidth(0.5).strokeColor(inks.rule);
    pdf.font('regular').fontSize(8).fillColor(inks.muted);
    pdf.text(`${title} · page ${++pages}`, left, pdf.page.maxY() + 16, { lineBreak: false });
    if (section) pdf.text(`${section}, continued`, left, y - 20, { lineBreak: false });
    Object.assign(pdf, { x, y });
  }
  function newPage() {
    pdf.addPage();
    startPage();
  }
  function needRoom(height: number): boolean {
    const fits = pdf.y + height <= pdf.page.maxY();
    if (!fits) newPage();
    return fits;
  }
  function write(text: string, size: number, font: TextStyle['font'], ink: keyof typeof inks) {
    const line = set(text, { font, size, color: inks[ink], width });
    needRoom(line.height);
    line.printAt(left, pdf.y);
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
    function draw(cells: Cell[], font: TextStyle['font']) {
      const texts = cells.map(({ text, alarm }, index) => {
        const color = alarm ? inks.alarm : inks.text;
        return set(text, { font, size: 9, color, width: (widths[index] ?? 0) - CELL_GAP });
      });
      const height = Math.max(...texts.map((text) => text.height));
      if (!needRoom(height + 2 * ROW_PADDING) && cells !== header) draw(header, 'bold');
      const top = pdf.y + ROW_PADDING;
      let x = left;
      for (const [index, text] of texts.entries()) {
        text.printAt(x, top);
        x += widths[index] ?? 0;
      }
      pdf.y = top + height + ROW_PADDING;
      pdf
        .moveTo(left, pdf.y)
        .lineTo(left + width, pdf.y)
        .stroke();
    }
    const header = Object.keys(columns).map((text) => ({ text }));
    draw(header, 'bold');
    for (const row of rows) draw(row, 'regular');
  }

  startPage();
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
