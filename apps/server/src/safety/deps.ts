// The lower features that safety stands on.
import type { Accounts } from '@fleet/server/accounts';
import type { Fleet } from '@fleet/server/fleet';
import type { Notices } from '@fleet/server/notices';
import type { Platform } from '@fleet/server/platform';
import type { Tracking } from '@fleet/server/tracking';
import type { Video } from '@fleet/server/video';

export interface SafetyDeps {
  platform: Platform;
  accounts: Accounts;
  notices: Notices;
  fleet: Fleet;
  tracking: Tracking;
  video: Video;
}
