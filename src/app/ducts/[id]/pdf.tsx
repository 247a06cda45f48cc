export { NetworkPdfScreen as default } from '@/features/ducts/NetworkPdfScreen';
