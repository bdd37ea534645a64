// Alert rules: at most one for each type of event.
import type { EventType } from '@fleet/core/devices';
import {
  alertRuleRoutes,
  allowedSeverities,
  defaultSeverity,
  eventTypeLabels,
  type AlertRule,
} from '@fleet/core/safety';
import {
  found,
  invalid,
  paginate,
  whenTaken,
  type Db,
  type Platform,
} from '@fleet/server/platform';

type Settings = Omit<AlertRule, 'id' | 'orgId'>;

const selectRules = (db: Db) => db.selectFrom('alertRules').selectAll();

export const ruleFor = (db: Db, type: EventType) =>
  selectRules(db).where('type', '=', type).executeTakeFirst();

function checked({ type, minSeverity, enabled, speedOverKmh }: Settings): Settings {
  if (!allowedSeverities(type).includes(minSeverity)) {
    throw invalid({ minSeverity: `${eventTypeLabels[type]} cannot go below warning` });
  }
  if (speedOverKmh !== null && type !== 'overspeed') {
    throw invalid({ speedOverKmh: 'Only an overspeed rule has a speed limit' });
  }
  return { type, minSeverity, enabled, speedOverKmh };
}

const whenTypeTaken = whenTaken('alert_rules_type', {
  type: 'This type already has a rule. Change that one',
});

export function serveRules({ http }: Platform): void {
  const withId = (db: Db, id: string) => selectRules(db).where('id', '=', id);

  http.route(alertRuleRoutes.list, ({ db, query }) =>
    paginate(selectRules(db), query, { type: 'type' }),
  );

  http.route(alertRuleRoutes.read, async ({ db, params }) =>
    found(await withId(db, params.id).executeTakeFirst(), 'Alert rule'),
  );

  http.route(alertRuleRoutes.create, ({ db, body }) => {
    const { type, minSeverity = defaultSeverity(type), enabled = true, speedOverKmh = null } = body;
    return db
      .insertInto('alertRules')
      .values(checked({ type, minSeverity, enabled, speedOverKmh }))
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(whenTypeTaken);
  });

  http.route(alertRuleRoutes.update, async ({ db, params, body }) => {
    const rule = found(await withId(db, params.id).forUpdate().executeTakeFirst(), 'Alert rule');
    return db
      .updateTable('alertRules')
      .set(checked({ ...rule, ...body }))
      .where('id', '=', rule.id)
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(whenTypeTaken);
  });

  http.route(alertRuleRoutes.remove, async ({ db, params }) => {
    const removing = db.deleteFrom('alertRules').where('id', '=', params.id).returning('id');
    found(await removing.executeTakeFirst(), 'Alert rule');
  });
}
