// Import from a spreadsheet.
export { ImportScreen as default } from '@/components/imports/ImportScreen';
