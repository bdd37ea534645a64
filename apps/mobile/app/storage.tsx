// Storage and retention.
export { StorageScreen as default } from '@/components/operations/StorageScreen';
