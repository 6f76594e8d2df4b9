export { AreaSheet as default } from '@/components/areas/AreaSheet';
