// A driver's monitoring consent.
export { ConsentScreen as default } from '@/components/compliance/ConsentScreen';
