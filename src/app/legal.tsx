export { LegalScreen as default } from '@/features/company/LegalScreen';
