import { screenWords, type ScreenWords } from '@/lang/screens';
import { selectLanguage } from '@/store';
import { useAppSelector } from './useStore';

export const useWords = (): ScreenWords => screenWords[useAppSelector(selectLanguage)];
