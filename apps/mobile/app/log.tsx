export { ManualLogScreen as default } from '@/components/sessions/ManualLogScreen';
