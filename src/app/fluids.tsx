export { FluidsScreen as default } from '@/features/forms/FluidsScreen';
