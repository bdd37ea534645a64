// Tables of live video. A stream is one viewer's; all streams of a camera share its one uplink.
import type { Camera } from '@fleet/core/devices';
import type { CameraConditions, StreamEndReason, StreamState } from '@fleet/core/streaming';
import type { Generated } from 'kysely';

declare module '@fleet/server/platform' {
  interface Tables {
    uplinks: {
      orgId: Generated<number>;
      id: Generated<string>;
      deviceId: string;
      vehicleId: string;
      camera: Camera;
      state: StreamState;
      createdAt: string;
      /** Since when viewers have had no picture. */
      waitingSince: string;
      /** When to ask the camera again, if it is not connected by then. */
      askAgainAt: string;
      /** The server that holds the video, and the address at which the others fetch it. */
      ownerId: string | null;
      ownerUrl: string | null;
      /** Renewed by the owner while the camera is connected, on the database's clock. */
      connectedUntil: string | null;
      codec: string | null;
      problem: string | null;
    };
    streams: {
      orgId: Generated<number>;
      id: Generated<string>;
      uplinkId: string;
      userId: string;
      sessionId: string;
      createdAt: string;
      expiresAt: string;
      /** Pushed back while its player keeps fetching. */
      watchedUntil: string;
      endReason: StreamEndReason | null;
    };
    cameraConditions: { orgId: Generated<number>; deviceId: string; conditions: CameraConditions };
    roadStills: { orgId: Generated<number>; vehicleId: string; ts: string; jpeg: Buffer };
  }

  interface Topics {
    /** It changed owner or ended, or one of its streams was extended or ended. */
    uplinkChanged: { uplinkId: string; ownerId?: string | null };
    cameraConditionsChanged: { deviceId: string };
  }
}

export const streamingMigrations = {
  '0007_streaming': `
    create table uplinks (
      org_id integer not null,
      id uuid not null default gen_random_uuid(),
      device_id uuid not null,
      vehicle_id uuid not null,
      camera text not null,
      state text not null,
      created_at timestamptz not null,
      waiting_since timestamptz not null,
      ask_again_at timestamptz not null,
      owner_id uuid,
      owner_url text,
      connected_until timestamptz,
      codec text,
      problem text,
      primary key (org_id, id),
      foreign key (org_id, device_id) references devices,
      foreign key (org_id, vehicle_id) references vehicles
    );
    create unique index uplinks_open on uplinks (org_id, device_id, camera) where state <> 'ended';
    create table streams (
      org_id integer not null,
      id uuid not null default gen_random_uuid(),
      uplink_id uuid not null,
      user_id uuid not null,
      session_id uuid not null,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      watched_until timestamptz not null,
      end_reason text,
      primary key (org_id, id),
      foreign key (org_id, uplink_id) references uplinks on delete cascade
    );
    create index streams_uplink on streams (org_id, uplink_id);
    create table camera_conditions (
      org_id integer not null,
      device_id uuid not null,
      conditions jsonb not null,
      primary key (org_id, device_id),
      foreign key (org_id, device_id) references devices
    );
    create table road_stills (
      org_id integer not null,
      vehicle_id uuid not null,
      ts timestamptz not null,
      jpeg bytea not null,
      primary key (org_id, vehicle_id),
      foreign key (org_id, vehicle_id) references vehicles
    );`,
};
