// ZIP downloads, streamed one entry at a time.
import type { Readable } from 'node:stream';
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
