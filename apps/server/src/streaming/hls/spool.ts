// Keeps a stream's recent bytes on disk instead of in memory.
import { randomUUID } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';

export interface Spooled {
  read(): Promise<Buffer>;
  /** The bytes will not be read again. */
  release(): void;
}

const ENTRIES_PER_FILE = 100;
/** Viewers at the live edge are served from memory. */
const ENTRIES_IN_MEMORY = 2;
/** What a stream may hold in memory while its disk is full or slow. */
const MAX_UNWRITTEN_BYTES = 16 * 1024 * 1024;

/** The file has no name once it is open, so even a crash leaves no footage behind. */
async function openNameless(folder: string): Promise<FileHandle> {
  const path = join(folder, randomUUID());
  const handle = await open(path, 'wx+', 0o600);
  await rm(path, { force: true }).catch(async (error: unknown) => {
    await handle.close();
    throw error;
  });
  return handle;
}

interface SpoolFile {
  handle: Promise<FileHandle>;
  size: number;
  entries: number;
  unreleased: number;
}

const ignore = () => {};

class Entry implements Spooled {
  private readonly position: number;
  private readonly length: number;

  constructor(
    private readonly file: SpoolFile,
    private bytes: Buffer | null,
    private readonly held: { bytes: number },
  ) {
    this.position = file.size;
    this.length = bytes?.length ?? 0;
    file.size += this.length;
    file.entries++;
    file.unreleased++;
    held.bytes += this.length;
  }

  /** If the disk refuses them, the bytes stay in memory and the stream plays on. */
  async moveToDisk(): Promise<void> {
    const handle = await this.file.handle;
    if (!this.bytes) return;
    const { bytesWritten } = await handle.write(this.bytes, 0, this.length, this.position);
    if (bytesWritten === this.length) this.leaveMemory();
  }

  async read(): Promise<Buffer> {
    if (this.bytes) return this.bytes;
    const bytes = Buffer.alloc(this.length);
    await (await this.file.handle).read(bytes, 0, this.length, this.position);
    return bytes;
  }

  release(): void {
    this.leaveMemory();
    if (--this.file.unreleased === 0) this.file.handle.then((open) => open.close()).catch(ignore);
  }

  private leaveMemory(): void {
    if (this.bytes) this.held.bytes -= this.length;
    this.bytes = null;
  }
}

export class Spool {
  private file: SpoolFile | null = null;
  private readonly held = { bytes: 0 };
  private readonly newest: Entry[] = [];

  constructor(private readonly folder: string) {}

  /** The disk is full or cannot keep up. */
  get isBackedUp(): boolean {
    return this.held.bytes > MAX_UNWRITTEN_BYTES;
  }

  add(bytes: Buffer): Spooled {
    if (!this.file || this.file.entries >= ENTRIES_PER_FILE || this.file.unreleased === 0) {
      this.file = { handle: openNameless(this.folder), size: 0, entries: 0, unreleased: 0 };
      this.file.handle.catch(ignore);
    }
    const entry = new Entry(this.file, bytes, this.held);
    this.newest.push(entry);
    if (this.newest.length > ENTRIES_IN_MEMORY) this.newest.shift()?.moveToDisk().catch(ignore);
    return entry;
  }
}
