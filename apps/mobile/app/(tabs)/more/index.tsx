// The More tab.
export { MoreMenu as default } from '@/components/settings/MoreMenu';
