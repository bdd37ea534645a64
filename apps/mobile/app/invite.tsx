// Accept an invite.
export { InviteScreen as default } from '@/components/auth/LinkScreens';
