export { PiecesScreen as default } from '@/components/pieces/PiecesScreen';
