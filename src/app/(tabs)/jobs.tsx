export { Jobs as default } from '@/screens/jobList/Jobs';
