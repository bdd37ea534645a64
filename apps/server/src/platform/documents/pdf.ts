// A4 PDF documents in a font that covers Latin, Cyrillic and Greek.
import { join } from 'node:path';
import { packageRoot } from '../package-root';

// Inter, cut with `pyftsubset --unicodes='*' --layout-features=kern,mark,mkmk,ccmp`. Its other
// features doubled the time to set a word, and would print a user's "->" as an arrow.
const fontFile = (name: string) => join(packageRoot, 'assets', 'fonts', name);

/** Has the fonts `regular` and `bold`. Call `end()` when done; the document is a stream. */
export async function createPdf(title: string): Promise<PDFKit.PDFDocument> {
  // Loaded on first use, to keep it out of start-up time and memory.
  const { default: PdfDocument } = await import('pdfkit');
  const regular = fontFile('Inter-Regular.ttf');
  const pdf = new PdfDocument({ size: 'A4', margin: 48, font: regular, info: { Title: title } });
  pdf.registerFont('regular', regular).registerFont('bold', fontFile('Inter-SemiBold.ttf'));
  return pdf.fontSize(10);
}
