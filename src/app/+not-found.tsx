export { NotFound as default } from '@/screens/shell/Trouble';
