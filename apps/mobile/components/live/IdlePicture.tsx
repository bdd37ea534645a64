// The stage with no stream on it: the last road picture, and why nothing plays.
import type { VehicleCameras } from '@fleet/core/streaming';
import { RoadPicture } from '@/components/cameras/RoadPicture';
import { useFormat } from '@/lib/format';
import { useOnline } from '@/lib/online';
import type { Notice } from './notices';
import { StageNotice } from './StageNotice';

export function IdlePicture({ vehicle }: { vehicle: VehicleCameras }) {
  const format = useFormat();
  const isConnected = useOnline();

  function notice(): Notice {
    const { online, lastReportAt } = vehicle;
    if (!isConnected) {
      return {
        icon: 'cloud-offline-outline',
        title: 'Live video is disabled while you are offline',
      };
    }
    if (online) return { icon: 'videocam-outline', title: 'Choose a camera to watch it live' };
    if (!lastReportAt)
      return { icon: 'ban', title: 'Vehicle offline', text: 'It has not reported yet.' };
    return {
      icon: 'ban',
      title: `Vehicle offline, last seen ${format.hhmm(lastReportAt)}`,
      text:
        format.dayOf(lastReportAt) === format.today()
          ? undefined
          : `on ${format.date(lastReportAt)}`,
    };
  }

  return (
    <>
      <RoadPicture picture={vehicle.picture} />
      <StageNotice {...notice()} />
    </>
  );
}
