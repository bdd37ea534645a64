// Sends a request of the access table, with the ids of real records filled in.
import type { ApiClient } from '@fleet/server/testing';

type Ids = Record<string, string>;
export interface TableRequest {
  route: string;
  query?: string;
  body?: unknown;
}

const recordInPath: Ids = {
  'compliance/subjects': 'driver',
  'compliance/documents': 'document',
  'compliance/exemptions': 'exemption',
  compliance: 'item',
  'alert-rules': 'alertRule',
  'clip-links': 'clipLink',
  'clip-media': 'clip',
  'ingest/clips': 'clip',
  'ingest/streams': 'stream',
};

export function sendRequest(
  client: ApiClient,
  { route, query = '', body }: TableRequest,
  idsInPath: Ids,
  idsInside = idsInPath,
) {
  const [method = '', pattern = ''] = route.split(' ');
  const many = pattern.slice(1, pattern.indexOf('/{'));
  const path = pattern
    .replace('{id}', idsInPath[recordInPath[many] ?? many.replace(/s$/, '')] ?? '')
    .replace(/{\w+}/g, 'x');
  const fill = (text: string) =>
    text.replace(/{(\w+)}/g, (_, name: string) => idsInside[name] ?? '');
  return client.send(
    method,
    `/api${path}?${fill(query)}`,
    body && JSON.parse(fill(JSON.stringify(body))),
  );
}
