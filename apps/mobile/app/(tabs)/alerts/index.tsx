// The Alerts tab.
export { InboxScreen as default } from '@/components/alerts/InboxScreen';
