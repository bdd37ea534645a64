// Add a compliance item.
export { NewItemScreen as default } from '@/components/compliance/check/NewItemScreen';
