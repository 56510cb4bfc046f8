import { holdsText, writeText } from '@/engine/content';
import { describePick } from '@/engine/sides/root';
import { htmlReport } from '@/report/html';
import { jsonReport } from '@/report/json';
import { reportOf, withBrowserLimits, type Report } from '@/report/model';
import { textReport } from '@/report/text';
import type { CompareJob, HashJob } from '@/types';
import { agrees, inDialogue } from './dialogue';
import { fileNameFor } from './picks';
import type { Platform } from './ports';
import { selectWords } from './selectors';
import type { AppDispatch } from './types';

const nameOf = ({ job, words }: Report, extension: string) =>
  fileNameFor(words.report.fileName(words.title(job)), extension);

const withReport = <Value>(
  job: CompareJob,
  use: (report: Report, platform: Platform, dispatch: AppDispatch) => Promise<Value>
) =>
  inDialogue((dispatch, getState, { platform, pages }) => {
    const report = reportOf(job, pages, selectWords(getState()));
    const inBrowser = platform.documents.foldersAreSnapshots;
    return use(inBrowser ? withBrowserLimits(report) : report, platform, dispatch);
  });

/** Writes the plain-text report to a file that the user creates, and resolves with that file. */
export const exportReport = (job: CompareJob) =>
  withReport(job, async (report, { documents, storage }, dispatch) => {
    const file = await documents.create(nameOf(report, 'txt'), 'text');
    if (!file) return null;
    const empty = await holdsText(storage, file.uri, []).catch(() => false);
    if (!empty && !(await dispatch(agrees({ kind: 'overwrite', name: file.displayName }))))
      return null;
    try {
      await writeText(storage, file, textReport(report));
    } catch (error) {
      // A report that stops halfway would look whole.
      await writeText(storage, file, []).catch(() => {});
      throw error;
    }
    await documents.deliver(file);
    return file;
  });

export const shareReport = (job: CompareJob, form: 'pdf' | 'json') =>
  withReport(job, async (report, { documents, storage }) => {
    if (form === 'pdf') return documents.sharePdf(nameOf(report, form), await htmlReport(report));
    const file = await documents.createTemporary(nameOf(report, form));
    await writeText(storage, file, jsonReport(report));
    await documents.share(file, 'json');
  });

export const shareOutput = ({ output }: HashJob) =>
  inDialogue(async (_, __, { platform }) => {
    await describePick(platform.storage, output);
    await platform.documents.share(output, 'manifest');
  });
