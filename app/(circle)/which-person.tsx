export { WhichPersonScreen as default } from '@/components/invites/WhichPersonScreen';
