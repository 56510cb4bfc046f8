export { Hash as default } from '@/screens/start/Hash';
