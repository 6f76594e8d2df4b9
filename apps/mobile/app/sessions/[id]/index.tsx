export { SessionDetailScreen as default } from '@/components/sessions/SessionDetailScreen';
