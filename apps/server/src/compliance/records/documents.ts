// Uploaded PDFs and photos: checked by content, kept once attached, and served only as downloads.
import { createHash, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { DAY, HOUR } from '@fleet/core/common';
import { complianceRecordRoutes as routes, documentTypes } from '@fleet/core/compliance';
import { found, invalid, isAnyOf, notFound, type Db, type Platform } from '@fleet/server/platform';
import { fileTypeFromBuffer } from 'file-type';
import type { Scope } from '../scope';

export const DISCARD_JOB = 'compliance-documents';

export const documentKey = (orgId: number, id: string) => `${orgId}/documents/${id}`;

/** A name that is safe on any disk, and whose ending tells the truth about the content. */
export function safeName(name: string, extension?: string): string {
  const stem = (extension ? name.replace(/\.\w{1,5}$/, '') : name)
    .replace(/[\p{C}\\/:*?"<>|]/gu, ' ')
    .replace(/\s+/g, ' ');
  const short = [...stem]
    .slice(0, 60)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${short || 'document'}${extension ? `.${extension}` : ''}`;
}

export const loadDocuments = (db: Db, ids: readonly string[]) =>
  db
    .selectFrom('complianceDocuments')
    .select(['id', 'name', 'mediaType', 'bytes', 'sha256'])
    .where(isAnyOf('id', ids))
    .execute();

/** Marks uploads as attached, so that they are no longer thrown away after a day. */
export async function keepDocuments({ db, platform }: Scope, ids: readonly string[]) {
  if (ids.length === 0) return;
  const kept = await db
    .updateTable('complianceDocuments')
    .set({ discardAt: null })
    .where(isAnyOf('id', ids))
    .where((is) => is.or([is('discardAt', 'is', null), is('discardAt', '>', platform.clock.iso())]))
    .returning('id')
    .execute();
  if (kept.length < new Set(ids).size) throw notFound('Document');
}

export function serveDocuments({ http, files, clock, jobs, database }: Platform): void {
  http.route(routes.upload, async ({ db, org, query, body }) => {
    const content = await buffer(body);
    const type = await fileTypeFromBuffer(content).catch(() => undefined);
    if (!type || !documentTypes.includes(type.mime)) {
      throw invalid({ file: 'Use a PDF, or a JPEG, PNG, WebP or HEIC photo' });
    }
    const document = {
      id: randomUUID(),
      name: safeName(query.name, type.ext),
      mediaType: type.mime,
      bytes: content.length,
      sha256: createHash('sha256').update(content).digest('hex'),
    };
    // The row comes first, so that a crash never leaves a file that nothing will clear away.
    await db
      .insertInto('complianceDocuments')
      .values({ ...document, discardAt: clock.iso(DAY) })
      .execute();
    await files.put(documentKey(org.id, document.id), content);
    return document;
  });

  http.route(routes.download, async ({ db, org, params, reply }) => {
    const { id, name, mediaType } = found((await loadDocuments(db, [params.id]))[0], 'Document');
    const content = await files.get(documentKey(org.id, id));
    reply.header('content-security-policy', "sandbox; default-src 'none'");
    return { content, filename: name, contentType: mediaType };
  });

  jobs.every(DISCARD_JOB, HOUR, async () => {
    const due = await database.unscoped
      .selectFrom('complianceDocuments')
      .select(['orgId', 'id'])
      .where('discardAt', '<=', clock.iso())
      .execute();
    for (const { orgId, id } of due) {
      await files.remove(documentKey(orgId, id));
      await database.forOrg(orgId).deleteFrom('complianceDocuments').where('id', '=', id).execute();
    }
  });
}
