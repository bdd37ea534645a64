// The Alerts tab's stack.
export { TabStack as default } from '@/components/shell/TabStack';
