export { PairingSheet as default } from '@/components/sync/PairingSheet';
