// Create Organization.
export { CreateOrgScreen as default } from '@/components/auth/CreateOrgScreen';
