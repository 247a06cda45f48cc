export { FormSignScreen as default } from '@/features/forms/FormSignScreen';
