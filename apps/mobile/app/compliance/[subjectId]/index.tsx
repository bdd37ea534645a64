// A vehicle's or driver's compliance file.
export { SubjectFileScreen as default } from '@/components/compliance/SubjectFileScreen';
