// Recorded video: asking for clips, receiving and serving them, and the privacy rules around them.
import type { Accounts } from '@fleet/server/accounts';
import type { Fleet } from '@fleet/server/fleet';
import type { Platform } from '@fleet/server/platform';
import type { Tracking } from '@fleet/server/tracking';
import { createAttribution } from './clips/attribution';
import { createCatalog } from './clips/catalog';
import { createHolds } from './clips/holds';
import { createLinks } from './clips/links';
import { createRetention } from './clips/retention';
import { serveClips } from './clips/routes';
import { createBlocks } from './privacy/blocks';
import { serveCameraBlocks } from './privacy/routes';
import { createViewLog } from './privacy/view-log';
import { createDispatcher } from './requests/dispatcher';
import { createRequests } from './requests/requests';
import { createIntake } from './uploads/intake';
import { createParts } from './uploads/parts';
import { createReceiver } from './uploads/receiver';
import { createShelf } from './uploads/shelf';
import { createVault } from './vault';

export type { StoredClip } from './clips/catalog';
export { requireOriginals } from './clips/routes';
export { trackDuring } from './clips/track';
export { askedSpan } from './requests/shortfall';
export { videoMigrations, type ClipRow } from './schema';
export type { PartialFile } from './uploads/intake';

export function createVideo(lower: {
  platform: Platform;
  accounts: Accounts;
  fleet: Fleet;
  tracking: Tracking;
}) {
  const { platform } = lower;
  const vault = createVault(platform);
  const blocks = createBlocks(platform, lower.accounts);
  const viewLog = createViewLog(platform);
  const catalog = createCatalog(platform, blocks);
  const holds = createHolds(platform);
  const parts = createParts(platform, vault);
  const base = { ...lower, vault, blocks, viewLog, catalog, holds, parts };
  const dispatcher = createDispatcher(base);
  const requests = createRequests({ ...base, dispatcher });
  const receiver = createReceiver({ ...base, dispatcher, shelf: createShelf(platform, vault) });
  const links = createLinks(platform, blocks, viewLog);

  serveClips({ ...base, requests, links });
  serveCameraBlocks(base);

  return {
    clips: {
      requestForEvent: requests.forEvent,
      requestExtra: requests.extra,
      deviceAt: requests.deviceAt,
      withLink: links.withLink,
      ofEvent: catalog.ofEvent,
      ofEvents: catalog.ofEvents,
      latestPosters: catalog.latestPosters,
      saveFrames: receiver.saveFrames,
      ...createAttribution(platform),
    },
    intake: createIntake({ ...base, receiver, dispatcher }),
    privacy: blocks,
    viewLog,
    holds,
    retention: createRetention(base),
  };
}
export type Video = ReturnType<typeof createVideo>;
