// Files to and from the server in a browser.
import { MINUTE, type RouteDefinition, type RouteInput } from '@fleet/core/common';
import { callApi } from '../api';
import type { OnProgress, PickedFile } from './types';

async function saveUrl(url: string, name: string) {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}

export async function saveFile<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  name: string,
) {
  const blob: unknown = await callApi(route, input, { responseType: 'blob', timeout: 0 });
  const url = URL.createObjectURL(blob as Blob);
  await saveUrl(url, name);
  setTimeout(() => URL.revokeObjectURL(url), MINUTE);
}

export const sendFile = <Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  file: PickedFile,
  onProgress?: OnProgress,
) =>
  callApi(route, input, {
    data: file.blob,
    headers: { 'Content-Type': file.mimeType },
    timeout: 0,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
