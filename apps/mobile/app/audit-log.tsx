// The audit log.
export { AuditLogScreen as default } from '@/components/admin/AuditLogScreen';
