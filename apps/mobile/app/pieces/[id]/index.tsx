export { PieceScreen as default } from '@/components/pieces/PieceScreen';
