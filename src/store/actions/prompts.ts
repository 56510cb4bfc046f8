import { failureOf, picksOf } from '@/engine';
import { sessionChanged, type Answer, type Prompt } from '../state/session';
import type { AppThunk } from './thunk';

export const ask =
  (prompt: Prompt): AppThunk<Promise<Answer>> =>
  (dispatch, _, { interaction }) =>
    new Promise(resolve => {
      interaction.answer = resolve;
      dispatch(sessionChanged({ prompt }));
    });

export const agrees =
  (prompt: Prompt): AppThunk<Promise<boolean>> =>
  async dispatch =>
    (await dispatch(ask(prompt))) === 'yes';

export const answerPrompt =
  (answer: Answer): AppThunk =>
  (dispatch, _, { interaction }) => {
    const resolve = interaction.answer;
    interaction.answer = undefined;
    dispatch(sessionChanged({ prompt: null }));
    resolve?.(answer);
  };

/** Android keeps few grants for an app, so those that no job or current pick uses are given up. */
export const releaseUnusedPicks =
  (): AppThunk<Promise<void>> =>
  async (_, getState, { platform, interaction }) => {
    // A pick made during a user action is not in the state yet. That action releases when it ends.
    if (interaction.busy) return;
    const { jobs, drafts } = getState();
    const { source, output, base } = drafts.hash;
    const { left, right } = drafts.compare;
    const picks = [source, output, base, left.folder, left.manifest, right.folder, right.manifest];
    const used = [
      ...picks,
      ...Object.values(jobs.byId)
        .flatMap(picksOf)
        .map(({ ref }) => ref)
    ];
    await platform.documents
      .keepOnly(new Set(used.flatMap(ref => (ref ? [ref.uri] : []))))
      .catch(error => console.warn('Could not release unused picks', error));
  };

/**
 * Wraps what a tap starts when that involves pickers or prompts. Only one runs at a time, so a
 * double tap does nothing twice, and a failure is shown. It resolves with null in both cases.
 */
export const userAction =
  <Value>(steps: AppThunk<Promise<Value>>): AppThunk<Promise<Value | null>> =>
  async (dispatch, _, { interaction }) => {
    if (interaction.busy) return null;
    interaction.busy = true;
    try {
      return await dispatch(steps);
    } catch (error) {
      dispatch(sessionChanged({ prompt: { kind: 'problem', failure: failureOf(error) } }));
      return null;
    } finally {
      interaction.busy = false;
      void dispatch(releaseUnusedPicks());
    }
  };
