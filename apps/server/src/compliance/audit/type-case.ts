// Sets each short text once and prints copies of it: an audit repeats the same few very often.
import { LRUCache } from 'lru-cache';

/** Too short to run over a page in the narrowest column. */
const LONGEST_KEPT = 100;

export interface TextStyle {
  font: 'regular' | 'bold';
  size: number;
  color: string;
  width: number;
}

export interface SetText {
  height: number;
  printAt(x: number, y: number): void;
}

export function createTypeCase(pdf: PDFKit.PDFDocument) {
  const kept = new LRUCache<string, SetText>({ max: 5000 });
  const use = ({ font, size, color }: TextStyle) => pdf.font(font).fontSize(size).fillColor(color);

  function setFlowing(text: string, style: TextStyle): SetText {
    const box = { width: style.width };
    return {
      height: use(style).heightOfString(text, box),
      printAt: (x, y) => void use(style).text(text, x, y, box),
    };
  }

  /** Draws at the page's corner, and keeps the drawing commands in place of writing them. */
  function setForCopies(text: string, style: TextStyle): SetText {
    const { x, y, page, addContent } = pdf;
    const commands: string[] = [];
    pdf.addContent = (command: string) => (commands.push(command), pdf);
    use(style).text(text, 0, 0, { width: style.width, height: Infinity });
    const height = pdf.y;
    Object.assign(pdf, { x, y, addContent });
    const drawing = commands.join('\n');
    const fonts: unknown = page.fonts;
    return {
      height,
      printAt(left, top) {
        Object.assign(pdf.page.fonts, fonts);
        pdf.addContent(`q 1 0 0 1 ${left.toFixed(2)} ${top.toFixed(2)} cm\n${drawing}\nQ`);
        pdf.y = top + height;
      },
    };
  }

  return function set(text: string, style: TextStyle): SetText {
    if (text.length > LONGEST_KEPT) return setFlowing(text, style);
    const key = `${style.font} ${style.size} ${style.color} ${style.width} ${text}`;
    const known = kept.get(key) ?? setForCopies(text, style);
    kept.set(key, known);
    return known;
  };
}
