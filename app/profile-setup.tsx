export { ProfileSetupScreen as default } from '@/components/settings/ProfileSetupScreen';
