export { isFinished, isResumable, isUnderWay } from '@/engine/job';
export { isInDoubt, noticesOf, raisesDoubt, verdictOf } from '@/engine/verdict';
export { createAppStore, type AppStore } from './create';
export { answerPrompt } from './dialogue';
export { hashDraftChanged, includeHiddenChanged, sideChanged, sidesSwapped } from './drafts';
export { useAppDispatch, useAppSelector } from './hooks';
export * from './jobs/manage';
export * from './jobs/start';
export { createOutput, pickBase, pickSide, pickSource } from './picks';
export * from './reports';
export { loadResult } from './results/loader';
export { selectRows, selectRowsLoading } from './results/selectors';
export {
  filterChanged,
  folderToggled,
  queryChanged,
  resultsClosed,
  resultsOpened
} from './results/slice';
export type { FileRow, Filter, FolderRow, Row, Rows } from './results/tree';
export * from './selectors';
export { requestedJobOpened, type Answer, type Prompt } from './session';
export { settingsChanged } from './settings';
export type { AppDispatch, AppThunk, RootState } from './types';
