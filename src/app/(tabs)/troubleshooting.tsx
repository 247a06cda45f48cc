export { TroubleshootingScreen as default } from '@/features/troubleshooting/TroubleshootingScreen';
