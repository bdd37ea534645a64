// The base map that each organization's web map draws: its choice, its file and its sketch.
import { randomUUID } from 'node:crypto';
import { type BaseMap, baseMapRoutes, type Sketch } from '@fleet/core/basemap';
import { DAY, routeUrl } from '@fleet/core/common';
import { found, type Platform, rangedContent } from '@fleet/server/platform';
import { storeMapFile } from './pmtiles';
import type { StoredChoice } from './schema';

export { baseMapMigrations } from './schema';

const PURPOSE = 'base-map';

export function createBaseMap({ platform }: { platform: Platform }) {
  const { http, database, files, signer } = platform;

  const rowOf = (orgId: number) =>
    database
      .forOrg(orgId)
      .selectFrom('baseMaps')
      .select((eb) => ['choice', eb('sketch', 'is not', null).as('hasSketch')])
      .executeTakeFirst();

  async function read(orgId: number): Promise<BaseMap> {
    const row = await rowOf(orgId);
    if (!row || row.choice.kind === 'none') return { kind: 'none', hasSketch: !!row?.hasSketch };
    if (row.choice.kind !== 'pmtiles') return row.choice;
    const { key, ...file } = row.choice;
    // The same address all day, so that open maps do not load their tiles again at each poll.
    const token = signer.signForCaching(PURPOSE, key, DAY);
    return { ...file, url: routeUrl(baseMapRoutes.file, { query: { token } }) };
  }

  const save = (orgId: number, values: { choice: StoredChoice } | { sketch: string }) =>
    database
      .forOrg(orgId)
      .insertInto('baseMaps')
      .values(values)
      .onConflict((taken) => taken.column('orgId').doUpdateSet(values))
      .execute();

  async function choose(orgId: number, choice: StoredChoice) {
    const replaced = await database.transaction(async () => {
      await database.lock(`base map ${orgId}`);
      const before = await rowOf(orgId);
      await save(orgId, { choice });
      return before?.choice;
    });
    if (replaced?.kind === 'pmtiles') await files.remove(replaced.key);
    return read(orgId);
  }

  http.route(baseMapRoutes.read, ({ org }) => read(org.id));
  http.route(baseMapRoutes.choose, ({ org, body }) => choose(org.id, body), { transaction: false });
  http.route(baseMapRoutes.upload, async ({ org, body }) => {
    const key = `${org.id}/base-map/${randomUUID()}.pmtiles`;
    const file = await storeMapFile(body, (content) => files.put(key, content));
    return choose(org.id, { kind: 'pmtiles', key, ...file });
  });
  http.route(baseMapRoutes.file, async (context) => {
    const key = found(signer.verify<string>(PURPOSE, context.query.token), 'Base map');
    return { content: await rangedContent(files, key, context) };
  });
  http.route(baseMapRoutes.saveSketch, async ({ org, body }) => {
    await save(org.id, { sketch: JSON.stringify(body) });
    return read(org.id);
  });
  http.route(
    baseMapRoutes.sketch,
    async ({ db }) => {
      const row = await db.selectFrom('baseMaps').select('sketch').executeTakeFirst();
      return JSON.parse(found(row?.sketch, 'Sketch')) as Sketch;
    },
    { checkAnswer: false },
  );
}
