// Export an audit pack.
export { AuditPackScreen as default } from '@/components/compliance/AuditPackScreen';
