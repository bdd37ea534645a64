// Reads the fixed-width and Exp-Golomb fields of a parameter set or a slice's header.
import { BitstreamError, unescaped } from './nal-units';

export class BitReader {
  private readonly bytes: Uint8Array;
  private position = 0;

  constructor(unit: Buffer) {
    this.bytes = unescaped(unit);
  }

  flag(): boolean {
    const byte = this.bytes[this.position >> 3];
    if (byte === undefined) throw new BitstreamError('A parameter set is cut short');
    return (byte & (0x80 >> (this.position++ & 7))) !== 0;
  }

  bits(count: number): number {
    let value = 0;
    for (let read = 0; read < count; read++) value = value * 2 + Number(this.flag());
    return value;
  }

  skip(count: number): void {
    this.position += count;
  }

  unsigned(): number {
    let zeros = 0;
    while (!this.flag()) zeros++;
    if (zeros > 31) throw new BitstreamError('A parameter set holds an impossible number');
    return 2 ** zeros - 1 + this.bits(zeros);
  }

  /** Passes over Exp-Golomb fields, signed or not. */
  skipCodes(count: number): void {
    for (let left = count; left > 0; left--) this.unsigned();
  }

  signed(): number {
    const value = this.unsigned();
    return value % 2 === 1 ? (value + 1) / 2 : -value / 2;
  }
}

/** Null in place of what a malformed bitstream cannot give. */
export function unlessMalformed<Result>(read: () => Result): Result | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof BitstreamError) return null;
    throw error;
  }
}
