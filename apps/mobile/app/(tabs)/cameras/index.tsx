// The Cameras tab.
export { CamerasScreen as default } from '@/components/cameras/CamerasScreen';
