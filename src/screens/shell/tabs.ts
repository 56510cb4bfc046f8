import { jobIcons } from '@/components/statusStyles';

export const tabs = [
  { route: 'index', word: 'hash', icon: jobIcons.hash },
  { route: 'compare', word: 'compare', icon: jobIcons.compare },
  { route: 'jobs', word: 'jobs', icon: 'archive-outline' },
  { route: 'settings', word: 'settings', icon: 'settings-outline' }
] as const;
