// Gathers a file's small pieces into blocks, so that each stored part is worth its write.
import type { ClipRow } from '../schema';
import type { Parts } from './parts';

const BLOCK_BYTES = 2 * 1024 * 1024;
const MAX_PIECES = 4096;

export class PartWriter {
  #pieces: Buffer[] = [];
  #from = 0;
  #to = 0;

  constructor(
    private readonly parts: Parts,
    private readonly clip: ClipRow,
    private readonly size: number,
  ) {}

  async write(offset: number, data: Buffer): Promise<void> {
    if (offset !== this.#to) {
      await this.flush();
      this.#from = offset;
    }
    this.#pieces.push(data);
    this.#to = offset + data.length;
    if (this.#to - this.#from >= BLOCK_BYTES || this.#pieces.length >= MAX_PIECES)
      await this.flush();
  }

  /** Once this resolves, everything written is durable. */
  async flush(): Promise<void> {
    const [from, block] = [this.#from, Buffer.concat(this.#pieces.splice(0))];
    this.#from = this.#to;
    if (block.length > 0) await this.parts.add(this.clip, this.size, from, block);
  }
}
