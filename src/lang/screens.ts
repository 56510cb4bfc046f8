import type { Prompt } from '@/types';
import { printable } from './common/printable';
import { say, type PromptText, type Questions } from './common/sentences';
import { jobScreens as englishJobs } from './en/jobScreens';
import { pages as englishPages } from './en/pages';
import { prompts as englishPrompts } from './en/prompts';
import { tabScreens as englishTabs } from './en/tabScreens';
import { jobScreens as frenchJobs } from './fr/jobScreens';
import { pages as frenchPages } from './fr/pages';
import { prompts as frenchPrompts } from './fr/prompts';
import { tabScreens as frenchTabs } from './fr/tabScreens';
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
    pages: englishPages,
    prompt: asking(words.en, englishPrompts)
  },
  fr: {
    ...words.fr,
    ...frenchTabs,
    ...frenchJobs,
    pages: frenchPages,
    prompt: asking(words.fr, frenchPrompts)
  }
};

export type ScreenWords = typeof screenWords.en;
