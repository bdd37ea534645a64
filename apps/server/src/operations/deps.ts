// The features whose data retention and erasure reach into.
import type { Accounts } from '@fleet/server/accounts';
import type { Compliance } from '@fleet/server/compliance';
import type { Fleet } from '@fleet/server/fleet';
import type { Notices } from '@fleet/server/notices';
import type { Platform } from '@fleet/server/platform';
import type { Safety } from '@fleet/server/safety';
import type { Streaming } from '@fleet/server/streaming';
import type { Tracking } from '@fleet/server/tracking';
import type { Video } from '@fleet/server/video';

export interface OperationsDeps {
  platform: Platform;
  accounts: Accounts;
  notices: Notices;
  fleet: Fleet;
  tracking: Tracking;
  video: Video;
  streaming: Streaming;
  safety: Safety;
  compliance: Compliance;
}
