// Files to and from the server on a phone, streamed by the system and never held in memory.
import type { RouteDefinition, RouteInput } from '@fleet/core/common';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { absoluteUrl, bearer, parseAnswer, refusalError, unreachableError } from '../api';
import { onUserLeft } from '../session';
import type { OnProgress, PickedFile } from './types';

const downloads = () => new Directory(Paths.cache, 'downloads');

// Audit packs and clips are personal data, so they go when their user does.
onUserLeft(() => {
  if (downloads().exists) downloads().delete();
});

/** The library tells of a refusal only in its error's message. */
function failureOf({ message }: Error) {
  const status = /has status:? (\d{3})/.exec(message)?.[1];
  return status ? refusalError(Number(status), undefined) : unreachableError();
}

async function download(url: string, name: string, headers?: Record<string, string>) {
  downloads().create({ idempotent: true });
  const target = new File(downloads(), name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
  const file = await File.downloadFileAsync(url, target, { headers, idempotent: true }).catch(
    (error: Error) => Promise.reject(failureOf(error)),
  );
  await shareAsync(file.uri);
}

export const saveFile = <Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  name: string,
) => download(absoluteUrl(route, input), name, bearer());

export async function sendFile<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  file: PickedFile,
  onProgress?: OnProgress,
) {
  const { status, body } = await new File(file.uri)
    .upload(absoluteUrl(route, input), {
      httpMethod: route.method === 'PUT' ? 'PUT' : 'POST',
      // Without a network, a background session on iOS waits for days in place of failing.
      sessionType: 'foreground',
      headers: { ...bearer(), 'Content-Type': file.mimeType, 'Idempotency-Key': randomUUID() },
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / (totalBytes || 1)),
    })
    .catch(() => Promise.reject(unreachableError()));
  const answer: unknown = body.startsWith('{') ? JSON.parse(body) : undefined;
  if (status >= 400) throw refusalError(status, answer);
  return parseAnswer(route, answer);
}
