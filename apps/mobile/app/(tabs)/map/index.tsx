// The Map tab.
export { LiveMapScreen as default } from '@/components/map/live/LiveMapScreen';
