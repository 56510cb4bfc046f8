export { CheckBackup as default } from '@/screens/backup/CheckBackup';
