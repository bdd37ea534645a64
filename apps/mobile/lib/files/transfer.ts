// Files to and from the server on a phone, streamed by the system and never held in memory.
import type { RouteDefinition, RouteInput } from '@fleet/core/common';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { absoluteUrl, bearer, parseAnswer, refusalError, unreachableError } from '../api';
import type { OnProgress, PickedFile } from './types';

async function download(url: string, name: string, headers?: Record<string, string>) {
  const target = new File(Paths.cache, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
  const file = await File.downloadFileAsync(url, target, { headers, idempotent: true }).catch(
    () => {
      throw new Error('The download failed. Check your connection and try again.');
    },
  );
  await shareAsync(file.uri);
}

export const saveUrl = (url: string, name: string) => download(url, name);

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
      headers: { ...bearer(), 'Content-Type': file.mimeType, 'Idempotency-Key': randomUUID() },
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    })
    .catch(() => Promise.reject(unreachableError()));
  const answer: unknown = body.startsWith('{') ? JSON.parse(body) : undefined;
  if (status >= 400) throw refusalError(status, answer);
  return parseAnswer(route, answer);
}
