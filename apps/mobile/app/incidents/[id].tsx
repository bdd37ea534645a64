// Incident Detail.
export { IncidentScreen as default } from '@/components/incidents/IncidentScreen';
