// What a run of a device's messages told, gathered in neutral terms until it is stored.
import type { AlarmReport, PositionReport } from '@fleet/core/devices';
import type { CameraConditions } from '@fleet/core/streaming';

export interface Readings {
  positions: PositionReport[];
  alarms: AlarmReport[];
  unknownCodes: string[];
  /** Set when they have changed. */
  cameras?: CameraConditions;
  /** A sentence for the device's page. */
  trouble?: string;
}

export const noReadings = (): Readings => ({ positions: [], alarms: [], unknownCodes: [] });

/** An alarm that happened where and when a position was taken. */
export const alarmAt = (
  { ts, lat, lon, speedKmh }: PositionReport,
  alarm: Pick<AlarmReport, 'type' | 'sensorData'> & { name: string },
): AlarmReport => ({
  key: `${alarm.name}@${ts}`,
  type: alarm.type,
  sensorData: alarm.sensorData,
  ts,
  lat,
  lon,
  speedKmh,
});
