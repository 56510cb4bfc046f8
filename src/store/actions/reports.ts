import { describePick, holdsText, saveText, writeText } from '@/engine';
import { htmlReport } from '@/report/html';
import { jsonReport } from '@/report/json';
import type { ReportedJob } from '@/report/kinds';
import { reportOf, type Report } from '@/report/model';
import { textReport } from '@/report/text';
import type { FileRef } from '@/types';
import type { Platform } from '../ports';
import { selectWords } from '../state/selectors';
import { fileNameFor } from './fileNames';
import { agrees, userAction } from './prompts';
import type { AppDispatch } from './thunk';

const nameOf = ({ job, words }: Report, extension: string) =>
  fileNameFor(words.report.fileName(words.name(job)), extension);

const withReport = <Value>(
  job: ReportedJob,
  all: boolean,
  use: (report: Report, platform: Platform, dispatch: AppDispatch) => Promise<Value>
) =>
  userAction((dispatch, getState, { platform, pages, storage }) => {
    return use(
      reportOf(job, pages, selectWords(getState()), all),
      { ...platform, storage },
      dispatch
    );
  });

/** Writes the plain-text report to a file that the user creates, and resolves with that file. */
export const exportReport = (job: ReportedJob, all = false) =>
  withReport(job, all, async (report, { documents, storage }, dispatch) => {
    const file = await documents.create(nameOf(report, 'txt'), 'text');
    if (!file) return null;
    const empty = await holdsText(storage, file.uri, []).catch(() => false);
    if (!empty && !(await dispatch(agrees({ kind: 'overwrite', name: file.displayName }))))
      return null;
    try {
      await saveText(storage, file, () => textReport(report), {
        line: `${report.words.cutReport}\n`
      });
    } catch (error) {
      // A report that stops halfway would look whole.
      await writeText(storage, file, []).catch(() => {});
      throw error;
    }
    await documents.deliver(file);
    return file;
  });

export const shareReport = (job: ReportedJob, form: 'pdf' | 'json', all = false) =>
  withReport(job, all, async (report, { documents, storage }) => {
    if (form === 'pdf') return documents.sharePdf(nameOf(report, form), await htmlReport(report));
    const file = await documents.createTemporary(nameOf(report, form));
    await saveText(storage, file, () => jsonReport(report));
    await documents.share(file, 'json');
  });

export const shareOutput = ({ output }: { output: FileRef }) =>
  userAction(async (_, __, { platform, storage }) => {
    await describePick(storage, output);
    await platform.documents.share(output, 'manifest');
  });
