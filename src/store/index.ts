export * from './actions/manage';
export { createOutput, pickBase, pickSide, pickSource } from './actions/picks';
export { answerPrompt } from './actions/prompts';
export * from './actions/reports';
export * from './actions/results';
export type { AppDispatch, AppThunk } from './actions/thunk';
export { createAppStore, type AppStore } from './create';
export * from './kinds/backup';
export * from './kinds/compare';
export * from './kinds/file';
export * from './kinds/hash';
export * from './kinds/update';
export * from './state/drafts';
export {
  filterChanged,
  folderToggled,
  queryChanged,
  resultsClosed,
  resultsOpened,
  type Filter
} from './state/results';
export type { RootState } from './state/root';
export type { FileRow, FolderRow, Row } from './state/rows';
export * from './state/selectors';
export { requestedJobOpened } from './state/session';
export { settingsChanged } from './state/settings';
