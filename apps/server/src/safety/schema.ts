// Tables of safety events, their history, alert rules, and the work that follows from them.
import type { Severity } from '@fleet/core/common';
import type { AlarmReport, EventType } from '@fleet/core/devices';
import type { EventState, EventStep } from '@fleet/core/safety';
import type { Generated } from 'kysely';

interface Tenant {
  orgId: Generated<number>;
}

declare module '@fleet/server/platform' {
  interface Tables {
    safetyEvents: Tenant & {
      id: Generated<string>;
      vehicleId: string;
      driverId: string | null;
      /** The driver who had no consent when it became theirs. No later consent links it to them. */
      withheldFrom: string | null;
      ts: string;
      type: EventType;
      severity: Severity;
      lat: number | null;
      lon: number | null;
      speedKmh: number | null;
      sensorData: Record<string, unknown>;
      state: Generated<EventState>;
      assigneeId: string | null;
      /** The device's own name for it; null when the server raised it. */
      deviceId: string | null;
      alarmKey: string | null;
      /** The stretch above the speed limit that an overspeed event stands for. */
      episodeFrom: string | null;
      episodeTo: string | null;
    };
    /** Actions and notes on an event, and coaching notes on a driver. */
    safetyLog: Tenant & {
      id: Generated<string>;
      seq: Generated<number>;
      eventId: string | null;
      driverId: string | null;
      userId: string;
      action: EventStep['action'];
      text: string | null;
      at: string;
    };
    alertRules: Tenant & {
      id: Generated<string>;
      type: EventType;
      minSeverity: Severity;
      enabled: boolean;
      speedOverKmh: number | null;
    };
    /** From a device that has never been paired; its first pairing turns them into events. */
    unpairedAlarms: Tenant & {
      deviceId: string;
      alarmKey: string;
      eventId: Generated<string>;
      report: AlarmReport;
      receivedAt: string;
    };
    /** Queues. Rows are only added and taken, so that no writer waits for another. */
    speedChecks: Tenant & { seq: Generated<number>; vehicleId: string; from: string; to: string };
    staleScores: Tenant & { seq: Generated<number>; driverId: string };
    /** The last day on which all of an organization's scores were worked out. */
    scoreDays: Tenant & { day: string };
  }
}

export const safetyMigrations = {
  '0008_safety': `
    create table safety_events (
      org_id integer not null,
      id uuid not null default gen_random_uuid(),
      vehicle_id uuid not null,
      driver_id uuid,
      withheld_from uuid,
      ts timestamptz not null,
      type text not null,
      severity text not null,
      lat double precision,
      lon double precision,
      speed_kmh double precision,
      sensor_data jsonb not null,
      state text not null default 'open',
      assignee_id uuid,
      device_id uuid,
      alarm_key text,
      episode_from timestamptz,
      episode_to timestamptz,
      primary key (org_id, id),
      unique (org_id, device_id, alarm_key),
      foreign key (org_id, vehicle_id) references vehicles,
      foreign key (org_id, driver_id) references drivers
    );
    create index safety_events_inbox on safety_events (org_id, state, type, severity, ts, id);
    create index safety_events_vehicle on safety_events (org_id, vehicle_id, ts);
    create index safety_events_driver on safety_events (org_id, driver_id, ts)
      include (severity, state);
    create index safety_events_period on safety_events (org_id, ts)
      include (vehicle_id, driver_id, type, severity, state);
    create index safety_events_withheld on safety_events (org_id, withheld_from)
      where withheld_from is not null;
    create index safety_events_episode on safety_events (org_id, vehicle_id, episode_to)
      where episode_to is not null;

    create table safety_log (
      org_id integer not null,
      id uuid not null default gen_random_uuid(),
      seq bigserial,
      event_id uuid,
      driver_id uuid,
      user_id uuid not null,
      action text not null,
      text text,
      at timestamptz not null,
      primary key (org_id, id),
      foreign key (org_id, event_id) references safety_events on delete cascade,
      foreign key (org_id, driver_id) references drivers
    );
    create index safety_log_event on safety_log (org_id, event_id, seq);
    create index safety_log_driver on safety_log (org_id, driver_id, seq);

    create table alert_rules (
      org_id integer not null,
      id uuid not null default gen_random_uuid(),
      type text not null,
      min_severity text not null,
      enabled boolean not null,
      speed_over_kmh double precision,
      primary key (org_id, id),
      constraint alert_rules_type unique (org_id, type)
    );

    create table unpaired_alarms (
      org_id integer not null,
      device_id uuid not null,
      alarm_key text not null,
      event_id uuid not null default gen_random_uuid(),
      report jsonb not null,
      received_at timestamptz not null,
      primary key (org_id, device_id, alarm_key)
    );
    create table speed_checks (
      org_id integer not null,
      seq bigserial,
      vehicle_id uuid not null,
      "from" timestamptz not null,
      "to" timestamptz not null,
      primary key (org_id, seq)
    );
    create table stale_scores (
      org_id integer not null,
      seq bigserial,
      driver_id uuid not null,
      primary key (org_id, seq)
    );
    create table score_days (org_id integer primary key, day date not null);`,
};
