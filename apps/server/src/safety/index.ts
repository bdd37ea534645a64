// Safety events from arrival to closing, alert rules, and drivers' scores.
import type { SafetyDeps } from './deps';
import { followCorrections } from './events/attribution';
import { historyOf, serveNotes } from './events/log';
import { watchSpeeds } from './events/overspeed';
import { createEventQueries } from './events/queries';
import { createRaise } from './events/raise';
import { createRecord } from './events/record';
import { serveEvents } from './events/routes';
import { createRetention } from './retention';
import { serveRules } from './rules';
import { serveScores } from './scores/routes';
import { createScores } from './scores/scores';
import { tallyBy, type Scope } from './scores/tallies';

export { safetyMigrations } from './schema';

export function createSafety(deps: SafetyDeps) {
  const { database } = deps.platform;
  const scores = createScores(deps);
  const events = createEventQueries(deps);
  const raise = createRaise(deps, scores);

  serveEvents(deps, events, scores);
  serveNotes(deps, events);
  serveRules(deps.platform);
  serveScores(deps);
  watchSpeeds(deps, raise);
  followCorrections(deps, scores);

  return {
    record: createRecord(deps, raise),
    events: {
      read: events.read,
      history: (orgId: number, id: string) => historyOf(database.forOrg(orgId), id),
    },
    /** Events and their score weight for each vehicle, driver or type, without false positives. */
    tallyBy: (orgId: number, column: Parameters<typeof tallyBy>[1], scope: Scope) =>
      tallyBy(database.forOrg(orgId), column, scope),
    retention: createRetention(deps, scores),
  };
}
export type Safety = ReturnType<typeof createSafety>;
