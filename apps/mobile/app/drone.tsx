export { DroneSheet as default } from '@/components/sound/DroneSheet';
