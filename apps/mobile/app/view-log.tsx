// The view log.
export { ViewLogScreen as default } from '@/components/clips/ViewLogScreen';
