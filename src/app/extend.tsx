export { Extend as default } from '@/screens/hash/Extend';
