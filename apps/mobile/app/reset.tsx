// Reset a password.
export { ResetScreen as default } from '@/components/auth/LinkScreens';
