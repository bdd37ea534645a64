// A simulated dashcam: a device link that also answers for live video and recorded footage.
import { routeUrl } from '@fleet/core/common';
import { cameraRoutes } from '@fleet/core/streaming';
import { ATTACHMENTS_PER_ALARM, openRecorder } from '../attachments';
import { footageStill, type Scenery } from '../footage';
import { openLink, type DeviceLink, type LinkOptions } from '../links';
import { requestUntilAcknowledged } from '../links/retry';
import { openLiveCameras } from './live';

export { pushLive } from './live';

export interface Dashcam extends DeviceLink {
  /** Sends the road camera's picture for the Cameras tab, over HTTP on either protocol. */
  sendStill(): Promise<void>;
}

export function openDashcam(
  protocol: 'http' | 'jt808',
  options: LinkOptions & { scenery?: Scenery },
): Dashcam {
  const life = new AbortController();
  const cameras = openLiveCameras(options.scenery);
  const recorder = openRecorder(options);
  const link = openLink(protocol, {
    ...options,
    onCommand(command, target) {
      cameras.obey(command, target);
      void recorder.obey(command, target);
      options.onCommand?.(command, target);
    },
  });
  return {
    report: (positions) => link.report(positions),
    raise: (alarm) => link.raise({ attachments: ATTACHMENTS_PER_ALARM, ...alarm }),
    async sendStill() {
      await requestUntilAcknowledged(
        life.signal,
        options.url + routeUrl(cameraRoutes.uploadStill),
        {
          method: 'PUT',
          headers: { authorization: `Bearer ${options.key}`, 'content-type': 'image/jpeg' },
          body: footageStill('road', options.scenery),
        },
      );
    },
    close() {
      life.abort();
      for (const part of [link, cameras, recorder]) part.close();
    },
  };
}
