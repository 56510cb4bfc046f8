import { formatLine, hasNotice, isUnderWay, newJob, saveText, UNPROVEN_MARK } from '@/engine';
import type { Expected, FileJob, FileRef } from '@/types';
import { fileNameFor } from '../actions/fileNames';
import { pickOfKind } from '../actions/picks';
import { userAction } from '../actions/prompts';
import { followUp } from '../actions/start';
import type { AppThunk, Step } from '../actions/thunk';
import { expectedChanged } from '../state/drafts';
import { jobSaved } from '../state/jobs';
import { selectJob } from '../state/selectors';

// Each action that starts a check resolves with its job's id, or with null if none was started.

const startFileCheck =
  (file: FileRef): Step<string> =>
  async (dispatch, getState, { platform }) => {
    const { expected } = getState().drafts;
    const id = await dispatch(
      followUp(newJob(platform.newId(), { type: 'file', file, expected, withSha256: true }), true)
    );
    if (id !== null) dispatch(expectedChanged(null));
    return id;
  };

/** Checks a file that the user picks, against what the draft expects, if anything. */
export const pickFileToCheck = () =>
  userAction(async (dispatch, _, { platform }) => {
    const file = await pickOfKind(platform.documents, 'file');
    return file && dispatch(startFileCheck(file));
  });

/** For a data file that was picked as a manifest. */
export const checkThisFile = (file: FileRef) => userAction(startFileCheck(file));

/** A job that is under way takes it up when it has read its file. Without a job, it goes to the draft. */
const expecting =
  (given: Expected, jobId: string | null): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const expected = { ...given, givenAt: Date.now() };
    const job = selectJob(getState(), jobId);
    if (job?.type !== 'file') dispatch(expectedChanged(expected));
    else if (isUnderWay(job)) dispatch(jobSaved({ ...job, expected }));
    else await dispatch(followUp({ ...job, expected }, true));
  };

/** Takes the `hash` that `parseChecksum` gave. */
export const expectChecksum = (checksum: string, jobId: string | null = null) =>
  userAction(expecting({ checksum }, jobId));

export const pickExpectedList = (jobId: string | null = null) =>
  userAction(async (dispatch, _, { platform }) => {
    const list = await platform.documents.pickManifest();
    if (list) await dispatch(expecting({ list }, jobId));
  });

/** Shares a manifest of that one file. */
export const shareChecksum = ({ file, findings, hostNotices }: FileJob) =>
  userAction(async (_, __, { platform: { documents }, storage }) => {
    const hash = findings?.digests['SHA-256'];
    if (!hash) return;
    const lines = [formatLine(hash, file.displayName)];
    if (hasNotice(hostNotices, 'mediaLocationDenied')) lines.push(UNPROVEN_MARK);
    const manifest = await documents.createTemporary(fileNameFor(file.displayName, 'sha256'));
    await saveText(storage, manifest, () => lines.map(line => `${line}\n`));
    await documents.share(manifest, 'manifest');
  });
