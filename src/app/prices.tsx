export { PriceImportScreen as default } from '@/features/library/PriceImportScreen';
