// The clip library.
export { ClipLibraryScreen as default } from '@/components/clips/ClipLibraryScreen';
