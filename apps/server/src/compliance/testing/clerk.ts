// A new organization, with short ways to do what a compliance clerk does.
import { routeUrl, shiftDay } from '@fleet/core/common';
import {
  complianceRecordRoutes,
  complianceRoutes,
  complianceViewRoutes,
  requirementRoutes,
  type CheckFilter,
  type Completion,
  type ComplianceDocument,
  type RequirementRule,
} from '@fleet/core/compliance';
import type { TestServer } from '@fleet/server/testing';
import { ROUND_JOB } from '../watch/rounds';

export const samplePdf = (text = 'certificate') => Buffer.from(`%PDF-1.4\n% ${text}\n%%EOF\n`);

export async function newClerk(server: TestServer, options?: Parameters<TestServer['newOrg']>[0]) {
  const org = await server.newOrg(options);
  const { call, attempt, send } = org.admin;
  const sendUpload = (name: string, content: Uint8Array) =>
    send('POST', routeUrl(complianceRecordRoutes.upload, { query: { name } }), content, {
      'content-type': 'application/pdf',
    });
  const file = (id: string) => call(complianceViewRoutes.subject, { params: { id } });
  return {
    ...org,
    call,
    attempt,
    file,
    sendUpload,
    /** Today in the organization's zone, or some days from it. */
    day: (days = 0) => shiftDay(server.clock.today(org.timeZone), days),
    round: () => server.platform.jobs.runNow(ROUND_JOB),
    upload: async (name = 'scan.pdf', content = samplePdf()) =>
      (await (await sendUpload(name, content)).json()) as ComplianceDocument,
    require: (rule: Partial<RequirementRule> = {}) =>
      call(requirementRoutes.create, {
        body: {
          title: 'Inspection',
          subject: 'vehicle',
          kind: 'inspection',
          renewal: 'completion',
          every: { count: 12, unit: 'month' },
          blocksDriving: true,
          ...rule,
        },
      }),
    record: (subjectId: string, requirementId: string, completion: Completion = {}) =>
      call(complianceRoutes.record, { body: { subjectId, requirementId, ...completion } }),
    complete: (id: string, body: Completion = {}) =>
      attempt(complianceRoutes.complete, { params: { id }, body }),
    undo: (id: string) => attempt(complianceRoutes.undo, { params: { id } }),
    addItem: (subjectId: string, dueDate: string, rest: object = {}) =>
      call(complianceRoutes.create, {
        body: { subject: 'vehicle', subjectId, kind: 'inspection', dueDate, ...rest },
      }),
    items: async (subjectId: string) =>
      (await call(complianceRoutes.list, { query: { subjectId } })).items,
    worklist: async (query: CheckFilter = {}) =>
      (await call(complianceViewRoutes.worklist, { query })).items,
    history: async (subjectId: string, key?: string) =>
      (await call(complianceRecordRoutes.history, { query: { subjectId, key } })).items,
    statuses: async (id: string) =>
      Object.fromEntries((await file(id)).checks.map(({ title, status }) => [title, status])),
  };
}
