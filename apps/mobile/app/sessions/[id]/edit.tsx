export { EditSessionScreen as default } from '@/components/sessions/EditSessionScreen';
