export { JoinScreen as default } from '@/components/sync/JoinScreen';
