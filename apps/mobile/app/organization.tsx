// The organization.
export { OrganizationScreen as default } from '@/components/admin/OrganizationScreen';
