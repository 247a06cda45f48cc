export { FormPdfScreen as default } from '@/features/forms/FormScreen';
