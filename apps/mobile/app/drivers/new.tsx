// Add a driver.
export { DriverFormScreen as default } from '@/components/fleet/DriverFormScreen';
