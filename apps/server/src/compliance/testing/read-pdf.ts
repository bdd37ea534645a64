// The text of a PDF, as an independent reader extracts it.
import { extractText } from 'unpdf';

export async function pdfText(bytes: Uint8Array): Promise<string> {
  const { text } = await extractText(Uint8Array.from(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
