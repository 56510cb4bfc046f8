export { Extend as default } from '@/screens/start/Extend';
