export { PieceSheet as default } from '@/components/pieces/PieceSheet';
