// Tracking's tables. A track holds one vehicle's reports under the vehicle's key, or those of a
// device that was never paired under minus the device's key. Times are epoch milliseconds.
import type { PlaceShape } from '@fleet/core/tracking';
import type { Logbook, Segment } from '@fleet/core/trips';
import type { Generated } from 'kysely';

export interface TrackId {
  orgId: number;
  track: number;
}

interface OfTrack {
  orgId: Generated<number>;
  track: number;
}

export interface DerivedFix {
  ts: number;
  lat: number;
  lon: number;
  speedKmh: number;
}

declare module '@fleet/server/platform' {
  interface Tables {
    /** `seq` counts the organization's commits. Its row lock puts them in one order. */
    trackHeads: { orgId: Generated<number>; seq: number; sealedBefore: number };
    tracks: OfTrack & {
      vehicleId: string | null;
      listed: boolean;
      /** The last commit that stored reports, moved the marker, and saved the vehicle. */
      seq: number;
      shownSeq: number;
      listedSeq: number;
      dueTs: number | null;
      marker: Buffer | null;
    };
    /** What one commit stored for one track and UTC day. It is also the mark that the day changed. */
    positionBatches: OfTrack & {
      seq: number;
      firstTs: number;
      lastTs: number;
      count: number;
      data: Buffer;
    };
    /** A closed UTC day, counted from 1970. */
    positionDays: OfTrack & { day: number; count: number; data: Buffer };
    trackProgress: OfTrack & { seq: number; logbook: Logbook; keptFrom: number };
    trackSegments: OfTrack &
      Omit<Segment, 'from' | 'to'> & {
        /** The time of the report that closed it. */
        closedTs: number;
        fromTs: number;
        toTs: number;
        path: Buffer | null;
      };
    /** A row for each of the organization's days, cut where the driver changes. */
    dailyTotals: OfTrack & {
      fromTs: number;
      day: string;
      driverId: string | null;
      meters: number;
      drivingMs: number;
      engineMs: number;
      maxSpeedKmh: number;
      trips: number;
    };
    places: { orgId: Generated<number>; id: Generated<string>; name: string; shape: PlaceShape };
  }

  interface Effects {
    /** Believed fixes in time order, late ones too. Those after a late one come again. */
    fixesDerived: { orgId: number; vehicles: { vehicleId: string; fixes: DerivedFix[] }[] };
    /** Late data can repeat a trip, with the same `startTs` unless the data moved its start. */
    tripsStarted: {
      orgId: number;
      trips: { vehicleId: string; driverId: string | null; startTs: string }[];
    };
    totalsChanged: { orgId: number; vehicleIds: string[]; driverIds: string[] };
  }
}

const ofTrack = `org_id integer not null,
      track integer not null`;

export const positionMigrations = {
  '0005_tracking': `
    create table track_heads (
      org_id integer primary key,
      seq bigint not null,
      sealed_before bigint not null default 0
    ) with (fillfactor = 20);
    -- Nothing that a live report changes is indexed, so its update stays within the page.
    create table tracks (
      ${ofTrack},
      seq bigint not null default 0,
      shown_seq bigint not null,
      listed_seq bigint not null default 0,
      due_ts bigint,
      vehicle_id uuid,
      listed boolean not null default false,
      marker bytea,
      primary key (org_id, track)
    ) with (fillfactor = 40);
    create index tracks_due on tracks (due_ts) where due_ts is not null;
    create index tracks_unpaired on tracks (org_id, track) where track < 0;

    create table position_batches (
      ${ofTrack},
      seq bigint not null,
      first_ts bigint not null,
      last_ts bigint not null,
      count integer not null,
      data bytea not null,
      primary key (org_id, track, seq, first_ts, last_ts)
    ) with (autovacuum_vacuum_scale_factor = 0.05);
    create table position_days (
      ${ofTrack},
      day integer not null,
      count integer not null,
      data bytea not null,
      primary key (org_id, track, day)
    ) partition by range (day);
    alter table position_batches alter data set storage external;
    alter table position_days alter data set storage external;
    create table position_days_other partition of position_days default;

    create table track_progress (
      ${ofTrack},
      seq bigint not null,
      kept_from bigint not null default 0,
      reading_ts bigint not null,
      meters_since_reading bigint not null,
      engine_ms bigint not null,
      pack_due_ts bigint,
      loose_batches integer not null,
      logbook json not null,
      primary key (org_id, track)
    ) with (fillfactor = 50);
    create table track_changes (
      ${ofTrack},
      id bigserial,
      from_ts bigint not null,
      to_ts bigint not null,
      fresh_from bigint,
      primary key (org_id, track, id)
    );
    create table track_checkpoints (
      ${ofTrack},
      ts bigint not null,
      logbook json not null,
      primary key (org_id, track, ts)
    );
    create table track_segments (
      ${ofTrack},
      closed_ts bigint not null,
      from_ts bigint not null,
      to_ts bigint not null,
      idle_ms bigint not null,
      lat double precision not null,
      lon double precision not null,
      south double precision not null,
      north double precision not null,
      west double precision not null,
      east double precision not null,
      max_speed_kmh double precision not null,
      meters integer not null,
      level smallint,
      kind text not null,
      cells varbit,
      path bytea,
      primary key (org_id, track, closed_ts, from_ts, kind)
    );
    -- With the latitudes, a search for visits rules most segments out without reading their rows.
    create index track_segments_end on track_segments (org_id, to_ts, from_ts, south, north)
      where kind in ('trip', 'stop');
    create table daily_totals (
      ${ofTrack},
      from_ts bigint not null,
      day date not null,
      meters integer not null,
      driving_ms integer not null,
      engine_ms integer not null,
      max_speed_kmh double precision not null,
      trips integer not null,
      driver_id uuid,
      primary key (org_id, track, from_ts)
    ) with (fillfactor = 85);
    create index daily_totals_day on daily_totals (org_id, day);
    create index daily_totals_driver on daily_totals (org_id, driver_id, day);

    create table places (
      org_id integer not null,
      id uuid not null default gen_random_uuid(),
      name text not null,
      shape jsonb not null,
      primary key (org_id, id)
    );`,
};
