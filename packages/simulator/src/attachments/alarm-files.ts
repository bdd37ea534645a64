// The device's side of the JT/T 808 attachment flow, gap resends included.
import type { Socket } from 'node:net';
import {
  attachmentMessageIds,
  decodeFileEndReply,
  encodeChunk,
  encodeFileList,
  encodeFileNotice,
  type Gap,
} from '@fleet/protocols/attachments';
import {
  decodeReply,
  encodeFrame,
  FrameReader,
  replyResults,
  type Terminal,
} from '@fleet/protocols/jt808';
import { RefusedError } from '../links';

export interface AlarmFile {
  name: string;
  type: number;
  bytes: Buffer;
}

export interface AlarmUpload {
  terminal: Terminal;
  identification: Buffer;
  ticket: string;
  files: AlarmFile[];
  /** Chooses the chunks that a poor link loses on the first pass. */
  loses?: (chunkIndex: number) => boolean;
}

const CHUNK_BYTES = 64 * 1024;

async function* framesFrom(socket: Socket) {
  const reader = new FrameReader();
  for await (const bytes of socket) yield* reader.read(bytes as Buffer);
}

/** Resolves with the gaps that the server asked for, once it holds every file. */
export async function sendAlarmFiles(socket: Socket, upload: AlarmUpload): Promise<Gap[]> {
  const { terminal, identification, ticket, loses } = upload;
  const replies = framesFrom(socket);
  let sequence = 0;
  async function ask(messageId: number, body: Buffer): Promise<Buffer> {
    socket.write(encodeFrame({ ...terminal, messageId, sequence: sequence++, body }));
    const { value: reply } = await replies.next();
    if (!reply) throw new Error('The server hung up');
    const refused =
      reply.messageId !== attachmentMessageIds.fileEndReply &&
      decodeReply(reply.body)?.result !== replyResults.ok;
    if (refused) throw new RefusedError('The server refused the alarm files');
    return reply.body;
  }

  const files = upload.files.map((file) => ({ ...file, size: file.bytes.length }));
  const resent: Gap[] = [];
  try {
    const list = encodeFileList(identification, { ticket, resumed: false, files });
    await ask(attachmentMessageIds.fileList, list);
    for (const file of files) {
      await ask(attachmentMessageIds.fileStart, encodeFileNotice(file));
      let gaps = [{ offset: 0, length: file.size }];
      for (let pass = 0; gaps.length > 0; pass++) {
        for (const gap of gaps) {
          const end = gap.offset + gap.length;
          for (let offset = gap.offset; offset < end; offset += CHUNK_BYTES) {
            if (pass === 0 && loses?.(offset / CHUNK_BYTES)) continue;
            const data = file.bytes.subarray(offset, Math.min(offset + CHUNK_BYTES, end));
            socket.write(encodeChunk({ name: file.name, offset, data }));
          }
        }
        const reply = await ask(attachmentMessageIds.fileEnd, encodeFileNotice(file));
        gaps = decodeFileEndReply(reply) ?? [];
        resent.push(...gaps);
      }
    }
    return resent;
  } finally {
    socket.destroy();
  }
}
