import { failureOf, picksOf } from '@/engine';
import type { Answer, Prompt } from '@/types';
import { picksInDrafts } from '../state/drafts';
import { sessionChanged } from '../state/session';
import type { AppThunk } from './thunk';

/** A tap this long into a wait for a drive is a new wish, not half of a double tap. */
const ABANDON_AFTER_MS = 2000;

export const ask =
  (prompt: Prompt): AppThunk<Promise<Answer>> =>
  (dispatch, _, { interaction }) =>
    new Promise(resolve => {
      if (interaction.abandoned) return resolve('no');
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

export const showProblem = (error: unknown) =>
  sessionChanged({ prompt: { kind: 'problem', failure: failureOf(error) } });

/** Android keeps few grants for an app, so those that no job or current pick uses are given up. */
export const releaseUnusedPicks =
  (): AppThunk<Promise<void>> =>
  async (_, getState, { platform, interaction }) => {
    // A pick made during a user action is not in the state yet. That action releases when it ends.
    if (interaction.current) return;
    const { jobs, drafts, session } = getState();
    const kept = Object.values(jobs.byId).concat(session.deletedJob ?? []);
    const used = [...picksInDrafts(drafts), ...kept.flatMap(picksOf).map(({ ref }) => ref)];
    await platform.documents
      .keepOnly(new Set(used.flatMap(ref => (ref ? [ref.uri] : []))))
      .catch(error => console.warn('Could not release unused picks', error));
  };

/**
 * Wraps what a tap starts when that involves pickers or prompts. Only one runs at a time, so a
 * double tap does nothing twice, and a failure is shown. It resolves with null in both cases.
 * One that is waiting for a stalled drive gives way to the next.
 */
export const userAction =
  <Value>(steps: AppThunk<Promise<Value>>): AppThunk<Promise<Value | null>> =>
  async (dispatch, _, { interaction, storage }) => {
    if (interaction.current) {
      if (interaction.abandoned || !storage.giveUpAfter(ABANDON_AFTER_MS)) return null;
      interaction.abandoned = true;
      await interaction.current;
      interaction.abandoned = false;
    }
    const action = (async () => dispatch(steps))()
      .catch((error: unknown) => {
        if (!interaction.abandoned) dispatch(showProblem(error));
        return null;
      })
      .finally(() => {
        interaction.current = null;
        void dispatch(releaseUnusedPicks());
      });
    interaction.current = action;
    return action;
  };
