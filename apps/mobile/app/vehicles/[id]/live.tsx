// A vehicle's live video.
export { LiveVideoScreen as default } from '@/components/live/LiveVideoScreen';
