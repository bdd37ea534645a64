// Sends a file to an import route.
import { routeUrl } from '@fleet/core/common';
import {
  importResultSchema,
  importRoutes,
  type ImportKind,
  type ImportQuery,
} from '@fleet/core/imports';
import type { ApiClient } from '@fleet/server/testing';

/** Throws on a refusal. */
export async function sendImport(
  user: ApiClient,
  kind: ImportKind,
  file: string | Uint8Array,
  query: ImportQuery = {},
) {
  const response = await user.send('POST', routeUrl(importRoutes[kind], { query }), file);
  if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
  return importResultSchema.parse(await response.json());
}
