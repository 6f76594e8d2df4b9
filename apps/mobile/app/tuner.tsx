export { TunerSheet as default } from '@/components/tuner/TunerSheet';
