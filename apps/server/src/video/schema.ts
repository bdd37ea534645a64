// Tables of recorded video. Higher features may read them, and write through the service.
import type { Camera, EventType } from '@fleet/core/devices';
import type { Span } from '@fleet/core/fleet';
import type { Clip, ClipKind, ViewAction } from '@fleet/core/video';
import type { Tables } from '@fleet/server/platform';
import type { Generated, Selectable } from 'kysely';

/** How a JT/T 808 device is being asked for a clip; the last three hold its camera's channel. */
export type Turn = 'attachments' | 'waiting' | 'queued' | 'sent' | 'playing';

declare module '@fleet/server/platform' {
  interface Tables {
    clips: {
      orgId: Generated<number>;
      id: Generated<string>;
      /** Shared by the cameras of one request. */
      batchId: string;
      kind: ClipKind;
      eventId: string | null;
      eventType: EventType | null;
      vehicleId: string;
      driverId: string | null;
      deviceId: string;
      camera: Camera;
      startTs: string;
      durationS: number;
      requestedAt: string;
      held: Generated<boolean>;
      /** When the dispatcher looks at it next; null once there is nothing more to ask. */
      askAt: string | null;
      asks: Generated<number>;
      turn: Turn | null;
      /** The alarm number under which a JT/T 808 device sends its attachments. */
      ticket: string | null;
      /** What the device said of the file that is arriving in parts. */
      upload: { size: number; sha256?: string; startTs?: string } | null;
      progress: Generated<number>;
      problem: string | null;
      /** Set while a ready clip holds less than was asked for. */
      shortfall: { asked: Span; triesLeft: number } | null;
      receivedAt: string | null;
      file: Clip['file'];
      storageKey: string | null;
      playKey: string | null;
      playBytes: number | null;
      posterKey: string | null;
      storedBytes: Generated<number>;
    };
    clipParts: {
      orgId: Generated<number>;
      clipId: string;
      key: string;
      offset: number;
      length: number;
    };
    /** Files that no row refers to, or does not yet. */
    clipTrash: { orgId: Generated<number>; key: string; dueAt: string };
    heldEvents: { orgId: Generated<number>; eventId: string };
    /** Deleting an assignment must not lift the block that it began. */
    removedAssignments: {
      orgId: Generated<number>;
      id: Generated<string>;
      vehicleId: string;
      driverId: string;
      from: string;
    };
    viewLog: {
      orgId: Generated<number>;
      id: Generated<string>;
      at: string;
      action: ViewAction;
      userId: string;
      vehicleId: string;
      camera: Camera | null;
      clipId: string | null;
      eventId: string | null;
      footageTs: string | null;
      note: string | null;
      /** A play's link works until then, once it has been renewed. */
      openUntil: string | null;
    };
  }
}

export type ClipRow = Selectable<Tables['clips']>;

export const videoMigrations = {
  '0006_video': `
    create table clips (
      org_id integer not null,
      id uuid not null default gen_random_uuid(),
      batch_id uuid not null,
      kind text not null,
      event_id uuid,
      event_type text,
      vehicle_id uuid not null,
      driver_id uuid,
      device_id uuid not null,
      camera text not null,
      start_ts timestamptz not null,
      duration_s double precision not null,
      requested_at timestamptz not null,
      held boolean not null default false,
      ask_at timestamptz,
      asks integer not null default 0,
      turn text,
      ticket text,
      upload jsonb,
      progress double precision not null default 0,
      problem text,
      received_at timestamptz,
      file jsonb,
      storage_key text,
      play_key text,
      play_bytes bigint,
      poster_key text,
      stored_bytes bigint not null default 0,
      primary key (org_id, id),
      foreign key (org_id, vehicle_id) references vehicles
    );
    create index clips_time on clips (org_id, start_ts, id);
    create index clips_vehicle on clips (org_id, vehicle_id, start_ts);
    create index clips_driver on clips (org_id, driver_id, start_ts) where driver_id is not null;
    create index clips_batch on clips (org_id, batch_id);
    create unique index clips_event on clips (org_id, event_id, kind, camera) where event_id is not null;
    create index clips_held on clips (org_id) where held;
    create index clips_ticket on clips (org_id, ticket) where ticket is not null;
    create index clips_wanted on clips (org_id, device_id) where ask_at is not null;
    create index clips_due on clips (ask_at) where ask_at is not null;
    create table clip_parts (
      org_id integer not null,
      clip_id uuid not null,
      key text not null,
      "offset" integer not null,
      length integer not null,
      primary key (org_id, clip_id, key),
      foreign key (org_id, clip_id) references clips
    );
    create table clip_trash (
      org_id integer not null,
      key text not null,
      due_at timestamptz not null,
      primary key (org_id, key)
    );
    create table held_events (
      org_id integer not null,
      event_id uuid not null,
      primary key (org_id, event_id)
    );
    create table removed_assignments (
      org_id integer not null,
      id uuid not null default gen_random_uuid(),
      vehicle_id uuid not null,
      driver_id uuid not null,
      "from" timestamptz not null,
      primary key (org_id, vehicle_id, id)
    );
    create table view_log (
      org_id integer not null,
      id uuid not null default gen_random_uuid(),
      at timestamptz not null,
      action text not null,
      user_id uuid not null,
      vehicle_id uuid not null,
      camera text,
      clip_id uuid,
      event_id uuid,
      footage_ts timestamptz,
      note text,
      open_until timestamptz,
      primary key (org_id, id)
    );
    create index view_log_time on view_log (org_id, at, id);
    create index view_log_vehicle on view_log (org_id, vehicle_id, action, at);`,
  '0014_video_shortfall': 'alter table clips add column shortfall jsonb',
};
