// Add a requirement.
export { NewRequirementScreen as default } from '@/components/compliance/requirements/RequirementScreen';
