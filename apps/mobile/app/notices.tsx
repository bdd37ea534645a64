// Compliance and device notices.
export { NoticesScreen as default } from '@/components/alerts/NoticesScreen';
