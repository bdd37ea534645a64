// The list of places.
export { PlacesScreen as default } from '@/components/places/PlacesScreen';
