export { QuotePdfScreen as default } from '@/features/quotes/QuotePdfScreen';
