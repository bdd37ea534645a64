// A clip.
export { ClipScreen as default } from '@/components/clips/ClipScreen';
