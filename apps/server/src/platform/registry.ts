// Interfaces that each feature extends with `declare module '@fleet/server/platform'`.
import type { Resource } from '@fleet/core/common';
import type { PlatformTables } from './schema';

/** Table name to row type. */
export interface Tables extends PlatformTables {}

/** Effect name to payload. */
export interface Effects {}

/** Bus topic to payload, which travels as JSON of under 7 KB. */
export interface Topics {
  changed: { orgId: number; resources: readonly Resource[] };
}

/** What the `device` access level hands to a route. */
export interface DeviceCaller {
  id: string;
  orgId: number;
}
