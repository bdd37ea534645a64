// ZIP downloads, streamed one entry at a time.
import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  /** A function is called when its turn comes; what it opens is stored without compression. */
  content: string | Buffer | (() => Promise<NodeJS.ReadableStream>);
}

/** If an entry fails the stream breaks off: the only way left to say that it is not whole. */
export function zipStream(entries: Iterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const abort = (error: Error) => void output.destroy(error);
  zip.on('error', abort);
  for (const { path, content } of entries) {
    if (typeof content !== 'function') zip.addBuffer(Buffer.from(content), path);
    else {
      zip.addReadStreamLazy(path, { compress: false }, (give) => {
        content().then((stream) => {
          // A download that is given up must not keep its file open.
          const release = () => (stream as Readable).destroy();
          if (output.destroyed) return release();
          output.once('close', release);
          give(
            null,
            stream.on('error', abort).once('end', () => output.off('close', release)),
          );
        }, abort);
      });
    }
  }
  zip.end();
  return output;
}

type Chunks = Iterable<string | Buffer> | AsyncIterable<string | Buffer>;
/** A hash from when the file was stored is listed as it is, so that later damage shows. */
export type SummedEntry = [path: string, open: () => Chunks | Promise<Chunks>, sha256?: string];

/** Ends with SHA256SUMS, which lists every other entry for `sha256sum -c`. */
export function zipWithSums(entries: SummedEntry[]): Readable {
  const sums: string[] = [];
  async function* hashed([path, open, sha256]: SummedEntry) {
    const hash = createHash('sha256');
    for await (const chunk of await open()) {
      hash.update(chunk);
      yield chunk;
    }
    sums.push(`${sha256 ?? hash.digest('hex')}  ${path}\n`);
  }
  // Entries are opened in turn, so by then every other one has been hashed.
  const list: SummedEntry = ['SHA256SUMS', () => [sums.join('')]];
  return zipStream(
    [...entries, list].map((entry) => ({
      path: entry[0],
      content: async () => Readable.from(hashed(entry), { objectMode: false }),
    })),
  );
}
