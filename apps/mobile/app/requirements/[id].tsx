// Edit a requirement.
export { EditRequirementScreen as default } from '@/components/compliance/requirements/RequirementScreen';
