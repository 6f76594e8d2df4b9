export { ServerSheet as default } from '@/components/sync/ServerSheet';
