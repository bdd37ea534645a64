// Add a device.
export { DeviceFormScreen as default } from '@/components/devices/DeviceFormScreen';
