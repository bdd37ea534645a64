// Recording a driver's consent to monitoring, its signed copy and its withdrawal.
import {
  CONSENT_KEY,
  CONSENT_TITLE,
  consentRoutes,
  type ConsentForm,
} from '@fleet/core/compliance';
import { conflict, invalid, isAnyOf, type Db } from '@fleet/server/platform';
import { scopeOf, type Parts, type Scope } from '../scope';
import { appendHistory } from '../standing/store';
import { lockSubjects } from '../standing/subjects';
import { keepDocuments } from './documents';
import { monitoringNotice } from './notice';

/** Oldest first. A consent holds from `givenOn` up to, and not on, `withdrawnOn`. */
export async function consentPeriods(db: Db, driverIds: readonly string[]) {
  const past = await db
    .selectFrom('pastConsents')
    .select(['driverId', 'grantedOn as givenOn', 'withdrawnOn'])
    .where(isAnyOf('driverId', driverIds))
    .orderBy('withdrawnOn')
    .execute();
  const current = await db
    .selectFrom('drivers')
    .select(['id', 'consentAt'])
    .where(isAnyOf('id', driverIds))
    .execute();
  return [
    ...past,
    ...current.flatMap(({ id, consentAt }) =>
      consentAt ? [{ driverId: id, givenOn: consentAt, withdrawnOn: null }] : [],
    ),
  ];
}

async function readConsent({ db, org, fleet, today }: Scope, id: string) {
  return {
    driverName: (await fleet.drivers.get(org.id, id)).name,
    inForce: await fleet.drivers.hasConsent(org.id, id, today),
    periods: await consentPeriods(db, [id]),
  };
}

const aboutConsent = { key: CONSENT_KEY, title: CONSENT_TITLE };

/** For consent dates that were set or cleared on the drivers' own records. */
export const noteEditedConsents = (
  scope: Scope,
  drivers: readonly { id: string; consentAt?: string | null }[],
) =>
  appendHistory(
    scope,
    drivers.map(({ id: subjectId, consentAt }) =>
      consentAt
        ? { ...aboutConsent, subjectId, action: 'consented', day: consentAt }
        : { ...aboutConsent, subjectId, action: 'edited', note: 'The consent date was cleared' },
    ),
  );

type Action = 'consented' | 'attached' | 'withdrawn';

/** `change` gets the day on which the consent now in force began, and says what it did. */
async function record(
  scope: Scope,
  id: string,
  form: ConsentForm,
  change: (givenOn: string | null) => Promise<Action>,
) {
  await lockSubjects(scope, [id]);
  const { consentAt } = await scope.fleet.drivers.get(scope.org.id, id);
  if (form.day > scope.today) throw invalid({ day: 'Use today or an earlier day' });
  const { documentIds = [] } = form;
  await keepDocuments(scope, documentIds);
  const action = await change(consentAt);
  await appendHistory(scope, [{ ...form, documentIds, subjectId: id, ...aboutConsent, action }]);
  return readConsent(scope, id);
}

export function serveConsent(parts: Parts): void {
  const { http } = parts.platform;
  const { drivers } = parts.fleet;

  http.route(consentRoutes.read, (call) => readConsent(scopeOf(parts, call), call.params.id));
  http.route(consentRoutes.notice, async (call) => ({
    content: await monitoringNotice(call.org, await drivers.get(call.org.id, call.params.id)),
    filename: 'monitoring-notice.pdf',
  }));

  http.route(consentRoutes.give, ({ params: { id }, body, ...call }) =>
    record(scopeOf(parts, call), id, body, async (givenOn) => {
      if (givenOn === body.day) return 'attached';
      const withdrawnOn = (await consentPeriods(call.db, [id])).findLast(
        (period) => period.withdrawnOn,
      )?.withdrawnOn;
      if (withdrawnOn && body.day < withdrawnOn) {
        throw invalid({
          day: `Consent was withdrawn on ${withdrawnOn}. Use that day or a later one.`,
        });
      }
      // Signing again must not uncover the days that the first signature covers.
      if (givenOn && givenOn < body.day) return 'attached';
      await drivers.save(call.org.id, [{ id, consentAt: body.day }]);
      return 'consented';
    }),
  );
  http.route(consentRoutes.withdraw, ({ params: { id }, body, ...call }) =>
    record(scopeOf(parts, call), id, body, async (givenOn) => {
      if (!givenOn) throw conflict('This driver has no consent to withdraw');
      if (body.day < givenOn) throw invalid({ day: `The consent was given later, on ${givenOn}` });
      await drivers.withdrawConsent(call.org.id, id, body.day);
      return 'withdrawn';
    }),
  );
}
