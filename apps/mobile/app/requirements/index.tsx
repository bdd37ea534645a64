// Compliance requirements.
export { RequirementsScreen as default } from '@/components/compliance/requirements/RequirementsScreen';
