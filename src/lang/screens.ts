import { jobScreens as englishJobs } from './en/jobScreens';
import { pages as englishPages } from './en/pages';
import { tabScreens as englishTabs } from './en/tabScreens';
import { jobScreens as frenchJobs } from './fr/jobScreens';
import { pages as frenchPages } from './fr/pages';
import { tabScreens as frenchTabs } from './fr/tabScreens';
import { words } from './index';

/** The shared words, and those that only screens use, which the command need not load. */
export const screenWords = {
  en: { ...words.en, ...englishTabs, ...englishJobs, pages: englishPages },
  fr: { ...words.fr, ...frenchTabs, ...frenchJobs, pages: frenchPages }
};

export type ScreenWords = typeof screenWords.en;
