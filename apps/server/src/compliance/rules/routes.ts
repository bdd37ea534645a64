// The routes of requirements and exemptions.
import {
  complianceRecordRoutes,
  presetSets,
  requirementRoutes as routes,
  titleKey,
} from '@fleet/core/compliance';
import { found, invalid } from '@fleet/server/platform';
import { changeSubject } from '../items/lookup';
import { scopeOf, type Parts } from '../scope';
import { drafted, edited, isSameTitle, removeRule, saveRules } from './changes';
import { endExemption, exempt } from './exemptions';
import { previewRule } from './preview';
import { loadRequirements, requirementById } from './requirements';

/** These reach every subject, so they work in slices rather than in one transaction. */
const sliced = { transaction: false };

export function serveRules(parts: Parts): void {
  const { http } = parts.platform;

  http.route(routes.list, async ({ db, query }) => ({
    items: (await loadRequirements(db)).filter(
      ({ subject }) => subject === (query.subject ?? subject),
    ),
    next: null,
  }));
  http.route(routes.read, ({ db, params }) => requirementById(db, params.id));
  http.route(
    routes.create,
    async (call) => {
      const rule = drafted(call.body);
      await saveRules(scopeOf(parts, call), () => [rule]);
      return rule;
    },
    sliced,
  );
  http.route(
    routes.update,
    async (call) => {
      await saveRules(scopeOf(parts, call), (existing) => [
        edited(
          found(
            existing.find(({ id }) => id === call.params.id),
            'Requirement',
          ),
          call.body,
        ),
      ]);
      return requirementById(call.db, call.params.id);
    },
    sliced,
  );
  http.route(
    routes.remove,
    async (call) =>
      removeRule(scopeOf(parts, call), await requirementById(call.db, call.params.id)),
    sliced,
  );
  http.route(
    routes.adopt,
    async (call) => {
      const { rules } = presetSets[call.body.set];
      const chosen = call.body.titles?.map((title) => {
        const rule = rules.find((each) => titleKey(each.title) === titleKey(title));
        if (!rule) throw invalid({ titles: `This set has no requirement called "${title}"` });
        return rule;
      });
      const items = await saveRules(scopeOf(parts, call), (existing) =>
        [...new Set(chosen ?? rules)]
          .filter((rule) => !existing.some((other) => isSameTitle(other, rule)))
          .map(drafted),
      );
      return { items };
    },
    sliced,
  );
  http.route(
    routes.previewNew,
    (call) => previewRule(scopeOf(parts, call), drafted(call.body)),
    sliced,
  );
  http.route(
    routes.previewChange,
    async (call) => {
      const before = await requirementById(call.db, call.params.id);
      return previewRule(scopeOf(parts, call), edited(before, call.body), before);
    },
    sliced,
  );

  http.route(complianceRecordRoutes.exempt, (call) => {
    const { subjectId, requirementId, reason } = call.body;
    const scope = scopeOf(parts, call);
    return changeSubject(scope, subjectId, async (who) =>
      exempt(scope, await requirementById(call.db, requirementId), who, reason),
    );
  });
  http.route(complianceRecordRoutes.endExemption, (call) =>
    endExemption(scopeOf(parts, call), call.params.id),
  );
}
