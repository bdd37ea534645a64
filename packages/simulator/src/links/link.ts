// What a simulated device needs from a protocol, whichever one it speaks.
import type { AlarmReport, Camera, DeviceCommand, PositionReport } from '@fleet/core/devices';
import type { Terminal } from '@fleet/protocols/jt808';

/** Where to send the media that a command asks for. */
export type MediaTarget =
  | { via: 'http'; url: string; headers: Record<string, string> }
  | { via: 'jt808'; host: string; port: number; tls: boolean; terminal: Terminal; channel: number };

/**
 * JT/T 808 carries no stream or clip ids, so its link makes them up from the channel.
 * `target` is null for commands that ask for no media.
 */
export type CommandHandler = (command: DeviceCommand, target: MediaTarget | null) => void;

export interface SimulatedAlarm extends Omit<AlarmReport, 'attachmentRef'> {
  /** JT/T 808: how many files the device saved for this alarm. */
  attachments?: number;
}

export interface LinkOptions {
  /** The server's address, such as `http://127.0.0.1:8080`. */
  url: string;
  serial: string;
  /** The device key, for `http` and `osmand`. */
  key: string;
  /** The device port on the same host, for `jt808` and `teltonika`. */
  port?: number;
  tls?: boolean;
  channels?: Record<Camera, number>;
  utcOffsetMin?: number;
  /** The JT/T 808 header; 2019 unless set. */
  edition?: 2013 | 2019;
  onCommand?: CommandHandler;
}

/** Each call reconnects and resends until the server acknowledges it, or the link is closed. */
export interface DeviceLink {
  report(positions: PositionReport[]): Promise<void>;
  /** Footage that the server wants for the alarm arrives as commands. */
  raise(alarm: SimulatedAlarm): Promise<void>;
  /** Calls still waiting then resolve, unacknowledged. */
  close(): void;
}

/** The server turned the device away for good, so resending would not help. */
export class RefusedError extends Error {}
