export { TabBar as default } from '@/screens/shell/TabBar';
