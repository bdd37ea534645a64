// Edit a device.
export { EditDeviceScreen as default } from '@/components/devices/DeviceFormScreen';
