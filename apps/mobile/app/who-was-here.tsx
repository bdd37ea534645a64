// The vehicles that came near a point.
export { WhoWasHereScreen as default } from '@/components/places/WhoWasHereScreen';
