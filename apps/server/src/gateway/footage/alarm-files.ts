// One JT/T 808 attachment connection: the files that a device saved for an alarm.
import {
  attachmentMessageIds,
  AttachmentReader,
  decodeFileList,
  decodeFileNotice,
  encodeFileEndReply,
  LostFramingError,
  type Chunk,
} from '@fleet/protocols/attachments';
import {
  encodeFrame,
  encodeReply,
  messageIds,
  replyResults,
  type Frame,
} from '@fleet/protocols/jt808';
import type { GatewayFeatures } from '../features';
import type { DeviceConnection, Session } from '../tcp';
import { deviceOfPhone } from './sender';
import { openWantedFiles, type WantedFile } from './wanted-files';

export class AlarmFilesSession implements Session {
  readonly #reader = new AttachmentReader();
  /** By name. Other listed files are acknowledged and dropped. Unset until a list is accepted. */
  #wanted: Map<string, WantedFile> | undefined;
  #sequence = 0;

  constructor(
    private readonly features: GatewayFeatures,
    private readonly connection: DeviceConnection,
  ) {}

  async receive(bytes: Buffer): Promise<void> {
    try {
      for (const item of this.#reader.read(bytes)) {
        const goesOn = 'body' in item ? await this.#onFrame(item) : await this.#onChunk(item);
        if (!goesOn) return this.connection.close();
      }
    } catch (error) {
      if (!(error instanceof LostFramingError)) throw error;
      this.connection.close();
    }
  }

  /** What arrived before the connection broke need not be sent again. */
  async closed(): Promise<void> {
    for (const file of this.#wanted?.values() ?? []) await file.flush();
  }

  async #onChunk({ name, offset, data }: Chunk): Promise<boolean> {
    const file = this.#wanted?.get(name);
    if (!file) return this.#wanted !== undefined;
    if (offset + data.length > file.size) return false;
    await file.write(offset, data);
    return true;
  }

  async #onFrame(frame: Frame): Promise<boolean> {
    if (frame.messageId === attachmentMessageIds.fileList) await this.#onFileList(frame);
    const notice = frame.messageId === attachmentMessageIds.fileEnd && decodeFileNotice(frame.body);
    if (this.#wanted && notice) {
      const gaps = (await this.#wanted.get(notice.name)?.settle()) ?? [];
      if (gaps.length === 0) this.#wanted.delete(notice.name);
      this.#answer(frame, attachmentMessageIds.fileEndReply, encodeFileEndReply(notice, gaps));
    } else {
      const result = this.#wanted && notice !== null ? replyResults.ok : replyResults.failed;
      this.#answer(frame, messageIds.serverReply, encodeReply(frame, result));
    }
    return this.#wanted !== undefined;
  }

  /** The port has no sign-in: the alarm number, which only the device was told, stands for one. */
  async #onFileList({ phone, body }: Frame): Promise<void> {
    await this.closed();
    const list = decodeFileList(body);
    const device = list && (await deviceOfPhone(this.features.fleet, phone));
    this.#wanted = device ? await openWantedFiles(this.features, device, list) : undefined;
    if (this.#wanted) this.connection.identified();
  }

  #answer({ phone, version }: Frame, messageId: number, body: Buffer): void {
    this.connection.write(
      encodeFrame({ phone, version, messageId, sequence: this.#sequence++, body }),
    );
  }
}
