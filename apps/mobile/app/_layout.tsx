// The root layout.
export { AppRoot as default } from '@/components/shell/AppRoot';
