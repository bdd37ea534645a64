// Notifications in a browser. One without them counts as having refused.
import type { Notifier } from './channel';

let openLink: ((link: string) => void) | undefined;

export const notifier: Notifier = {
  async permission() {
    if (!('Notification' in window)) return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  async ask() {
    if ('Notification' in window) await Notification.requestPermission();
    return notifier.permission();
  },

  async show({ tag, title, body, link, severity }) {
    const shown = new Notification(title, {
      body,
      tag,
      requireInteraction: severity === 'critical',
    });
    shown.onclick = () => {
      window.focus();
      shown.close();
      openLink?.(link);
    };
  },

  onOpen(handler) {
    openLink = handler;
    return () => (openLink = undefined);
  },
};
