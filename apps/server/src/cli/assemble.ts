// The one place that wires the features together, lowest first.
import { accountsMigrations, createAccounts } from '@fleet/server/accounts';
import { complianceMigrations, createCompliance } from '@fleet/server/compliance';
import { createEvidence } from '@fleet/server/evidence';
import { createFleet, fleetMigrations } from '@fleet/server/fleet';
import { createGateway } from '@fleet/server/gateway';
import { createImports, importsMigrations } from '@fleet/server/imports';
import { createNotices, noticesMigrations } from '@fleet/server/notices';
import { createOperations, operationsMigrations } from '@fleet/server/operations';
import {
  createClock,
  createLifecycle,
  createLog,
  createPlatform,
  platformMigrations,
  type Config,
  type Platform,
} from '@fleet/server/platform';
import { createReports } from '@fleet/server/reports';
import { createSafety, safetyMigrations } from '@fleet/server/safety';
import { createStreaming, streamingMigrations } from '@fleet/server/streaming';
import { createTracking, trackingMigrations } from '@fleet/server/tracking';
import { createVideo, videoMigrations } from '@fleet/server/video';

export const migrations = {
  ...platformMigrations,
  ...accountsMigrations,
  ...noticesMigrations,
  ...fleetMigrations,
  ...trackingMigrations,
  ...videoMigrations,
  ...streamingMigrations,
  ...safetyMigrations,
  ...complianceMigrations,
  ...importsMigrations,
  ...operationsMigrations,
};

function createFeatures(platform: Platform) {
  const accounts = createAccounts({ platform });
  const base = { platform, accounts, notices: createNotices({ platform, accounts }) };
  const withFleet = { ...base, fleet: createFleet(base) };
  const withTracking = { ...withFleet, tracking: createTracking(withFleet) };
  const withVideo = { ...withTracking, video: createVideo(withTracking) };
  const withStreaming = { ...withVideo, streaming: createStreaming(withVideo) };
  const domain = {
    ...withStreaming,
    safety: createSafety(withStreaming),
    compliance: createCompliance(withStreaming),
  };
  const features = {
    ...domain,
    imports: createImports(domain),
    evidence: createEvidence(domain),
    reports: createReports(domain),
  };
  createGateway(features);
  createOperations(features);
  return features;
}
export type Features = ReturnType<typeof createFeatures>;

export interface AssemblyOptions {
  now?: () => number;
  inMemory?: boolean;
  /** False opens the data without listening or running jobs. */
  serve?: boolean;
}

/** Stop it with `platform.lifecycle.stop()`. */
export async function assemble(
  config: Config,
  { now, inMemory, serve = true }: AssemblyOptions = {},
) {
  const log = createLog(config.logLevel);
  const lifecycle = createLifecycle(log);
  try {
    const clock = createClock(now);
    const platform = await createPlatform({ config, clock, log, lifecycle, migrations, inMemory });
    const features = createFeatures(platform);
    if (serve) await platform.serve();
    return features;
  } catch (error) {
    await lifecycle.stop();
    throw error;
  }
}
