// The routes of compliance items.
import { complianceRoutes as routes } from '@fleet/core/compliance';
import { keepDocuments } from '../records/documents';
import { loadRequirements, requirementById } from '../rules/requirements';
import { scopeOf, type Parts } from '../scope';
import { appendHistory, entryFor } from '../standing/store';
import { applyBulk } from './bulk';
import { completeItem, recordFor } from './complete';
import { createItem, editItem, removeItem } from './edit';
import { changeItem, changeSubject } from './lookup';
import { listItems, readItem } from './queries';
import { undoRecord } from './undo';

export function serveItems(parts: Parts): void {
  const { http } = parts.platform;

  http.route(routes.list, (call) => listItems(scopeOf(parts, call), call.query));
  http.route(routes.read, (call) => readItem(scopeOf(parts, call), call.params.id));

  http.route(routes.create, async ({ body, ...call }) => {
    const scope = scopeOf(parts, call);
    const { id } = await changeSubject(scope, body.subjectId, (who) =>
      createItem(scope, who, body),
    );
    return readItem(scope, id);
  });
  http.route(routes.update, async ({ params: { id }, body, ...call }) => {
    const scope = scopeOf(parts, call);
    const { state: _, ...changes } = body;
    await changeItem(scope, id, (item) => editItem(scope, item, changes));
    return readItem(scope, id);
  });
  http.route(routes.remove, ({ params: { id }, ...call }) => {
    const scope = scopeOf(parts, call);
    return changeItem(scope, id, (item) => removeItem(scope, item));
  });

  http.route(routes.complete, async ({ params: { id }, body, ...call }) => {
    const scope = scopeOf(parts, call);
    await changeItem(scope, id, async (item) => {
      const rule = (await loadRequirements(scope.db)).find(
        (each) => each.id === item.requirementId,
      );
      await completeItem(scope, item, rule, body);
    });
    return readItem(scope, id);
  });
  http.route(routes.record, async ({ body, ...call }) => {
    const scope = scopeOf(parts, call);
    const { id } = await changeSubject(scope, body.subjectId, async (who) =>
      recordFor(scope, who, await requirementById(scope.db, body.requirementId), body),
    );
    return readItem(scope, id);
  });
  http.route(routes.undo, async ({ params: { id }, ...call }) => {
    const scope = scopeOf(parts, call);
    const remains = await changeItem(scope, id, (item) => undoRecord(scope, item));
    return { item: remains ? await readItem(scope, id) : null };
  });
  http.route(routes.attach, async ({ params: { id }, body, ...call }) => {
    const scope = scopeOf(parts, call);
    await changeItem(scope, id, async (item) => {
      await keepDocuments(scope, body.documentIds);
      await appendHistory(scope, [entryFor(item, 'attached', body)]);
    });
    return readItem(scope, id);
  });
  http.route(routes.bulk, (call) => applyBulk(scopeOf(parts, call), call.body));
}
