export { AreasScreen as default } from '@/components/areas/AreasScreen';
