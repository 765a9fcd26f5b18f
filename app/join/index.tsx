export { PasteInviteScreen as default } from '@/components/invites/PasteInviteScreen';
