// Answers the commands that ask a simulated dashcam for recorded footage.
import { setMaxListeners } from 'node:events';
import { connect as connectTcp } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { connect as connectTls } from 'node:tls';
import { SECOND } from '@fleet/core/common';
import type { DeviceCommand } from '@fleet/core/devices';
import { EVENT_CLIP_MARGIN } from '@fleet/core/video';
import { attachmentTypes, safetyChannels } from '@fleet/protocols/attachments';
import { decodeAlarmIdentification, standardUtcOffsetMin } from '@fleet/protocols/jt808';
import { footageFrames, footageMp4, footageStill, type Scenery } from '../footage';
import { RefusedError, type MediaTarget } from '../links';
import { untilAcknowledged } from '../links/retry';
import { sendAlarmFiles, type AlarmFile } from './alarm-files';
import { uploadClip } from './http-upload';
import { playBack } from './playback';

/** A road picture, and the road and driver videos. The cabin is left to playback, as is usual. */
export const ATTACHMENTS_PER_ALARM = 3;
const PLAYBACK_SPEED = 8;

type Command<Type> = Extract<DeviceCommand, { type: Type }>;
type SocketTarget = Extract<MediaTarget, { via: 'jt808' }>;

function filesOfAlarm(ts: number, ticket: string, scenery?: Scenery): AlarmFile[] {
  const span = {
    fromMs: ts - EVENT_CLIP_MARGIN,
    durationS: (2 * EVENT_CLIP_MARGIN) / SECOND,
    scenery,
  };
  const file = (type: number, channel: number, extension: string, bytes: Buffer) => ({
    name: `0${type}_${channel}_6501_0_${ticket}.${extension}`,
    type,
    bytes,
  });
  return [
    file(attachmentTypes.image, safetyChannels.road, 'jpg', footageStill('road', scenery)),
    ...(['road', 'dms'] as const).map((camera) => {
      const bare = Buffer.concat([...footageFrames(camera, span)].map((frame) => frame.data));
      return file(attachmentTypes.video, safetyChannels[camera], 'h264', bare);
    }),
  ];
}

export function openRecorder({
  utcOffsetMin = standardUtcOffsetMin,
  scenery,
}: { utcOffsetMin?: number; scenery?: Scenery } = {}) {
  const life = new AbortController();
  const { signal } = life;
  setMaxListeners(0, signal);
  const untilRecorded = (ts: number) => sleep(Math.max(0, ts - Date.now()), null, { signal });
  const dial = ({ host, port, tls }: SocketTarget) => {
    const socket = tls ? connectTls({ host, port }) : connectTcp({ host, port });
    const hangUp = () => socket.destroy();
    signal.addEventListener('abort', hangUp);
    return socket.once('close', () => signal.removeEventListener('abort', hangUp));
  };

  async function sendClip({ camera, from, to }: Command<'clip.upload'>, target: MediaTarget) {
    const fromMs = Date.parse(from);
    const span = { fromMs, durationS: (Date.parse(to) - fromMs) / SECOND, scenery };
    await untilRecorded(Date.parse(to));
    if (target.via === 'http') {
      return uploadClip(signal, target, await footageMp4(camera, span), from);
    }
    const source = { sim: target.terminal.phone, channel: target.channel };
    await playBack(dial(target), source, footageFrames(camera, span), PLAYBACK_SPEED);
  }

  async function sendAttachments(command: Command<'attachments.upload'>, target: SocketTarget) {
    const identification = Buffer.from(command.attachmentRef, 'hex');
    const ts = decodeAlarmIdentification(identification, utcOffsetMin)?.ts ?? Date.now();
    await untilRecorded(ts + EVENT_CLIP_MARGIN);
    const { ticket } = command;
    const upload = {
      terminal: target.terminal,
      identification,
      ticket,
      files: filesOfAlarm(ts, ticket, scenery),
      loses: (chunkIndex: number) => chunkIndex === 1,
    };
    await untilAcknowledged(signal, () => sendAlarmFiles(dial(target), upload));
  }

  return {
    /** Resolves once the footage is sent or turned down. Other commands are ignored. */
    async obey(command: DeviceCommand, target: MediaTarget | null): Promise<void> {
      try {
        if (command.type === 'clip.upload' && target) await sendClip(command, target);
        if (command.type === 'attachments.upload' && target?.via === 'jt808') {
          await sendAttachments(command, target);
        }
      } catch (error) {
        if (!signal.aborted && !(error instanceof RefusedError)) throw error;
      }
    },
    close: () => life.abort(),
  };
}
