// A request for footage.
export { FootageRequestScreen as default } from '@/components/clips/FootageRequestScreen';
