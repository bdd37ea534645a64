// Changing a place.
export { EditPlaceScreen as default } from '@/components/places/PlaceFormScreen';
