export { LicenceScreen as default } from '@/features/licence/LicenceScreen';
