// Edit a driver.
export { EditDriverScreen as default } from '@/components/fleet/DriverFormScreen';
