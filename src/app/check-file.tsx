export { CheckFile as default } from '@/screens/fileCheck/CheckFile';
