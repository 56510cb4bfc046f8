import type { Prompt } from '@/types';
import { printable } from './common/printable';
import { say, type PromptText, type Questions } from './common/sentences';
import { backupScreens as englishBackup } from './en/backupScreens';
import { fileScreens as englishFile } from './en/fileScreens';
import { jobScreens as englishJobs } from './en/jobScreens';
import { pages as englishPages } from './en/pages';
import { prompts as englishPrompts } from './en/prompts';
import { tabScreens as englishTabs } from './en/tabScreens';
import { updateScreens as englishUpdate } from './en/updateScreens';
import { backupScreens as frenchBackup } from './fr/backupScreens';
import { fileScreens as frenchFile } from './fr/fileScreens';
import { jobScreens as frenchJobs } from './fr/jobScreens';
import { pages as frenchPages } from './fr/pages';
import { prompts as frenchPrompts } from './fr/prompts';
import { tabScreens as frenchTabs } from './fr/tabScreens';
import { updateScreens as frenchUpdate } from './fr/updateScreens';
import { words, type Words } from './index';

const asking =
  ({ failureTitle, failureAdvice }: Words, questions: Questions) =>
  (prompt: Prompt): PromptText => {
    if (prompt.kind === 'problem')
      return { title: failureTitle(prompt.failure), body: failureAdvice(prompt.failure) };
    const text = say<typeof prompt, PromptText>(questions, prompt);
    return { ...text, body: printable(text.body) };
  };

/** The shared words, and those that only screens use, which the command need not load. */
export const screenWords = {
  en: {
    ...words.en,
    ...englishTabs,
    ...englishJobs,
    backupCheck: englishBackup,
    manifestUpdate: englishUpdate,
    oneFile: englishFile,
    pages: englishPages,
    prompt: asking(words.en, englishPrompts)
  },
  fr: {
    ...words.fr,
    ...frenchTabs,
    ...frenchJobs,
    backupCheck: frenchBackup,
    manifestUpdate: frenchUpdate,
    oneFile: frenchFile,
    pages: frenchPages,
    prompt: asking(words.fr, frenchPrompts)
  }
};

export type ScreenWords = typeof screenWords.en;
