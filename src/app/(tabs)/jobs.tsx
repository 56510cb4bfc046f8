export { Jobs as default } from '@/screens/jobs/Jobs';
