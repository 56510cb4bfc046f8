export { Hash as default } from '@/screens/hash/Hash';
