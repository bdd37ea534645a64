// A place and its visits.
export { PlaceScreen as default } from '@/components/places/PlaceScreen';
