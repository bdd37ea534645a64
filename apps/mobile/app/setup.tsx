// Create an account.
export { SetupScreen as default } from '@/components/auth/LinkScreens';
