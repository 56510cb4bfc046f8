export { Compare as default } from '@/screens/start/Compare';
