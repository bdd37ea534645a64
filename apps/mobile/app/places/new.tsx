// Adding a place.
export { NewPlaceScreen as default } from '@/components/places/PlaceFormScreen';
