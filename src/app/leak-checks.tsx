export { LeakChecksScreen as default } from '@/features/units/LeakChecksScreen';
