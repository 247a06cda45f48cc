export { InvoicePdfScreen as default } from '@/features/invoices/InvoicePdfScreen';
