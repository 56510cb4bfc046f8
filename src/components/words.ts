import { screenWords, type ScreenWords } from '@/lang/screens';
import { selectLanguage, useAppSelector } from '@/store';

export const useWords = (): ScreenWords => screenWords[useAppSelector(selectLanguage)];
