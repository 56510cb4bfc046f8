import { describePick, holdsText, writeText } from '@/engine';
import { htmlReport } from '@/report/html';
import { jsonReport } from '@/report/json';
import { reportOf, type Report } from '@/report/model';
import { textReport } from '@/report/text';
import type { CompareJob, HashJob } from '@/types';
import type { Platform } from '../ports';
import { selectWords } from '../state/selectors';
import { fileNameFor } from './picks';
import { agrees, userAction } from './prompts';
import type { AppDispatch } from './thunk';

const nameOf = ({ job, words }: Report, extension: string) =>
  fileNameFor(words.report.fileName(words.title(job)), extension);

const withReport = <Value>(
  job: CompareJob,
  use: (report: Report, platform: Platform, dispatch: AppDispatch) => Promise<Value>
) =>
  userAction((dispatch, getState, { platform, pages }) => {
    return use(reportOf(job, pages, selectWords(getState())), platform, dispatch);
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
  userAction(async (_, __, { platform }) => {
    await describePick(platform.storage, output);
    await platform.documents.share(output, 'manifest');
  });
