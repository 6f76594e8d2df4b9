export { ReferencePitchSheet as default } from '@/components/settings/ReferencePitchSheet';
