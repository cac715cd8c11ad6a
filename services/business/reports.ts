import type { DayRange } from '@waypost/domain/days';
import {
  reportRunSchema,
  type ReportRequest,
  type ReportRun,
  type ReportTemplate,
} from '@waypost/domain/reports';
import { sleep } from '@/utils/sleep';
import type { Core } from '../core';
import { Failure, meansOffline, reasonFor } from '../failure';
import type { SyncEngine } from '../sync/engine';
import { downloadsFolder } from './paths';
import {
  entriesOnPhone,
  printOnPhone,
  type ReportContent,
  type ReportLanguage,
} from './phoneReport';
import type { Photos } from './photos';
import type { SubmissionDetail } from './submissions';

const POLL_MS = 1000;
const MOST_RUNS_LISTED = 30;

export interface ReportOrder {
  appId: string;
  template: ReportTemplate;
  range: DayRange;
}

/** A run on the server, or a request that is `unsent` because it has not got there yet. */
export type ListedRun = Pick<
  ReportRun,
  'id' | 'templateId' | 'title' | 'rangeFrom' | 'rangeTo' | 'delivery' | 'failure' | 'fileKey'
> & {
  status: ReportRun['status'] | 'unsent';
};

export function createReports(core: Core, sync: SyncEngine, photos: Photos) {
  const { db, api, device, userId } = core;

  /** The file gets a proper name first, since that is what its receiver sees. */
  async function share(name: string, type: 'pdf' | 'csv', write: (path: string) => Promise<void>) {
    const path = `${downloadsFolder(userId)}/${name}.${type}`;
    await write(path);
    const uri = await device.files.uriOf(path);
    if (!uri) throw new Failure('report_failed');
    await device.documents.share(uri, type);
  }

  function sharePrinted(name: string, content: ReportContent, language: ReportLanguage) {
    return share(name, 'pdf', async (path) =>
      device.files.keep(await printOnPhone(core, photos, content, language), path),
    );
  }

  function shareRun({ id, templateId, rangeFrom, rangeTo }: ListedRun) {
    return share(`${templateId}_${rangeFrom}_${rangeTo}`, 'pdf', (path) =>
      api.download(`/reports/runs/${id}/file`, path),
    );
  }

  function requestFor(
    { template, range }: ReportOrder,
    delivery: ReportRequest['delivery'],
  ): ReportRequest {
    return {
      id: device.system.newId(),
      templateId: template.id,
      rangeFrom: range.from,
      rangeTo: range.to,
      delivery,
    };
  }

  async function buildOnServer(order: ReportOrder): Promise<ReportRun> {
    const { appId, template, range } = order;
    // The server's PDF would leave these out without knowing.
    const unsent = await db.read(({ submissions }) =>
      submissions.list(
        { appId, formId: template.formId, days: range, status: 'queued' },
        'oldest',
        1,
      ),
    );
    if (unsent.length > 0) throw new Failure('report_needs_server');
    try {
      let run = await api.call(
        { method: 'POST', path: '/reports/runs', body: requestFor(order, 'file') },
        reportRunSchema,
      );
      while (run.status === 'queued') {
        await sleep(POLL_MS);
        run = await api.call({ method: 'GET', path: `/reports/runs/${run.id}` }, reportRunSchema);
      }
      if (!run.fileKey) throw new Failure('report_failed');
      return run;
    } catch (error) {
      throw meansOffline(reasonFor(error)) ? new Failure('report_needs_server') : error;
    }
  }

  return {
    shareRun,

    /** Builds the PDF on the phone when it can, offline too, and otherwise on the server. */
    async generate(order: ReportOrder, language: ReportLanguage): Promise<void> {
      const { appId, template, range } = order;
      if (!meansOffline(core.status.getState().failure)) await sync.runNow();
      const entries = await entriesOnPhone(core, appId, template.formId, range);
      if (!entries) return shareRun(await buildOnServer(order));

      const asOf = core.status.getState().failure
        ? await db.read(({ settings }) => settings.get('pulledAt'))
        : null;
      await sharePrinted(
        `${template.id}_${range.from}_${range.to}`,
        { title: template.title, range, entries, asOf },
        language,
      );
    },

    shareSubmission: (detail: SubmissionDetail, language: ReportLanguage) =>
      sharePrinted(
        `${detail.form.id}_${detail.submission.day}`,
        { title: detail.form.title, range: null, entries: [detail] },
        language,
      ),

    exportCsv: (formId: string) =>
      share(formId, 'csv', (path) => api.download(`/forms/${formId}/submissions.csv`, path)),

    /** Queued behind this user's own unsent work on the form, so that the report includes it. */
    send: (order: ReportOrder): Promise<void> =>
      db.write(async ({ outbox }) => {
        const { appId, template } = order;
        const payload = requestFor(order, 'mail');
        const unsent = (await outbox.unsent('submission')).filter(
          (item) => item.payload.formId === template.formId,
        );
        await outbox.add({
          kind: 'report',
          entityId: payload.id,
          appId,
          label: template.title,
          payload,
          waitsFor: unsent.map(({ entityId }) => entityId),
        });
      }),

    runs: (appId: string): Promise<ListedRun[]> =>
      db.read(async ({ outbox, reportRuns }) => {
        const stored = await reportRuns.newest(appId, MOST_RUNS_LISTED);
        const unsent = (await outbox.unsent('report'))
          .filter((item) => item.appId === appId && !stored.some(({ id }) => id === item.entityId))
          .map(({ payload, label }): ListedRun => ({
            ...payload,
            title: label,
            status: 'unsent',
            failure: null,
            fileKey: null,
          }));
        return [...unsent.reverse(), ...stored];
      }),
  };
}
