export { SignScreen as default } from '@/features/signature/SignScreen';
