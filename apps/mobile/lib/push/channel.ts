// What the app needs from any way of pushing alerts to it.
import type { Notice } from '@fleet/core/notices';

export type PushMessage = Pick<Notice, 'severity' | 'title' | 'body' | 'link'> & {
  /** A message replaces a shown one with the same tag. */
  tag: string;
};

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushChannel {
  /** Asks for permission if need be. Null when it is refused. */
  register(): Promise<string | null>;
  /** Delivers messages until the result is called. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  permission(): Promise<PushPermission>;
}

/** The system's own notifications, on a phone or in a browser. */
export interface Notifier {
  permission(): Promise<PushPermission>;
  ask(): Promise<PushPermission>;
  show(message: PushMessage): Promise<void>;
  /** Passes on the link of a tapped notification, until the result is called. */
  onOpen(handler: (link: string) => void): () => void;
}
