import { failureOf } from '@/engine/failure';
import { refsOf } from '@/engine/job';
import { sessionChanged, type Answer, type Prompt } from './session';
import type { AppThunk } from './types';

export const ask =
  (prompt: Prompt): AppThunk<Promise<Answer>> =>
  (dispatch, _, { dialogue }) =>
    new Promise(resolve => {
      dialogue.answer = resolve;
      dispatch(sessionChanged({ prompt }));
    });

export const agrees =
  (prompt: Prompt): AppThunk<Promise<boolean>> =>
  async dispatch =>
    (await dispatch(ask(prompt))) === 'yes';

export const answerPrompt =
  (answer: Answer): AppThunk =>
  (dispatch, _, { dialogue }) => {
    const resolve = dialogue.answer;
    dialogue.answer = undefined;
    dispatch(sessionChanged({ prompt: null }));
    resolve?.(answer);
  };

/** Android keeps few grants for an app, so those that no job or current pick uses are given up. */
export const releaseUnusedPicks =
  (): AppThunk<Promise<void>> =>
  async (_, getState, { platform, dialogue }) => {
    // A pick made in an open dialogue is not in the state yet. That dialogue releases when it ends.
    if (dialogue.busy) return;
    const { jobs, drafts } = getState();
    const { source, output, base } = drafts.hash;
    const { left, right } = drafts.compare;
    const picks = [source, output, base, left.folder, left.manifest, right.folder, right.manifest];
    const used = [...picks, ...Object.values(jobs.byId).flatMap(refsOf)];
    await platform.documents
      .keepOnly(new Set(used.flatMap(ref => (ref ? [ref.uri] : []))))
      .catch(error => console.warn('Could not release unused picks', error));
  };

/**
 * Wraps what a tap starts when that involves pickers or prompts. Only one runs at a time, so a
 * double tap does nothing twice, and a failure is shown. It resolves with null in both cases.
 */
export const inDialogue =
  <Value>(steps: AppThunk<Promise<Value>>): AppThunk<Promise<Value | null>> =>
  async (dispatch, _, { dialogue }) => {
    if (dialogue.busy) return null;
    dialogue.busy = true;
    try {
      return await dispatch(steps);
    } catch (error) {
      dispatch(sessionChanged({ prompt: { kind: 'problem', failure: failureOf(error) } }));
      return null;
    } finally {
      dialogue.busy = false;
      void dispatch(releaseUnusedPicks());
    }
  };
