export { MetronomeSheet as default } from '@/components/sound/MetronomeSheet';
