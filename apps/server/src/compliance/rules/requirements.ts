// Reading requirements. The driving license is built in, and has a row only once it is edited.
import { drivingLicenseRule, type Requirement } from '@fleet/core/compliance';
import { found, type Db } from '@fleet/server/platform';

export const LICENSE_ID = '00000000-0000-4000-8000-000000000001';

export interface DatedRequirement extends Requirement {
  createdOn: string;
  removedOn: string | null;
}

/** Removed ones included, in the order of their making. */
export async function loadAllRequirements(db: Db): Promise<DatedRequirement[]> {
  const rows = await db
    .selectFrom('requirements')
    .select(['id', 'rule', 'createdOn', 'removedOn'])
    .orderBy('seq')
    .execute();
  const license = rows.find(({ id }) => id === LICENSE_ID)?.rule ?? drivingLicenseRule;
  return [
    { ...license, id: LICENSE_ID, builtIn: true, createdOn: '1900-01-01', removedOn: null },
    ...rows
      .filter(({ id }) => id !== LICENSE_ID)
      .map(({ rule, ...row }) => ({ ...rule, ...row, builtIn: false })),
  ];
}

export const loadRequirements = async (db: Db) =>
  (await loadAllRequirements(db)).filter(({ removedOn }) => !removedOn);

export const requirementById = async (db: Db, id: string) =>
  found(
    (await loadRequirements(db)).find((rule) => rule.id === id),
    'Requirement',
  );
