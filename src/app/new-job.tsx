export { NewJobScreen as default } from '@/features/projects/NewJobScreen';
