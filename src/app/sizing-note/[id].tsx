export { SizingNoteScreen as default } from '@/features/heatLoss/SizingNoteScreen';
