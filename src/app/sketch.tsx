export { SketchScreen as default } from '@/features/media/SketchScreen';
