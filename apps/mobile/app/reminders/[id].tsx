export { ReminderSheet as default } from '@/components/reminders/ReminderSheet';
