// Picking, uploading and saving files.
import type { RouteDefinition, RouteInput } from '@fleet/core/common';
import { invalidate } from '../api';
import { sendFile } from './transfer';
import type { OnProgress, PickedFile } from './types';

export * from './pick';
export { saveFile } from './transfer';
export type { PickedFile } from './types';

/** Sends a picked file as the raw body of an `upload` route. */
export async function uploadFile<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  file: PickedFile,
  onProgress?: OnProgress,
) {
  const answer = await sendFile(route, input, file, onProgress);
  void invalidate(route.changes);
  return answer;
}
