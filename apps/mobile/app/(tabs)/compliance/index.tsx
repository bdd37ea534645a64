// The Compliance tab.
export { ComplianceScreen as default } from '@/components/compliance/overview/ComplianceScreen';
