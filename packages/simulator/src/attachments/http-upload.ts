// Uploads a clip in parts, carrying on from wherever the server says it has got to.
import { createHash } from 'node:crypto';
import type { MediaTarget } from '../links';
import { requestUntilAcknowledged } from '../links/retry';

const PART_BYTES = 512 * 1024;

export async function uploadClip(
  closed: AbortSignal,
  target: Extract<MediaTarget, { via: 'http' }>,
  mp4: Buffer,
  startTs: string,
): Promise<void> {
  const sha256 = createHash('sha256').update(mp4).digest('hex');
  const url = `${target.url}?${new URLSearchParams({ startTs, sha256 })}`;
  for (let sent = 0; sent < mp4.length;) {
    const body = mp4.subarray(sent, sent + PART_BYTES);
    const answer = await requestUntilAcknowledged(closed, url, {
      method: 'PUT',
      headers: {
        ...target.headers,
        'content-type': 'video/mp4',
        'content-range': `bytes ${sent}-${sent + body.length - 1}/${mp4.length}`,
      },
      body: new Uint8Array(body),
    });
    if (answer === null) return;
    sent = (JSON.parse(answer) as { received: number }).received;
  }
}
