export { BackupScreen as default } from '@/components/files/BackupScreen';
