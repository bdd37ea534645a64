// Add a vehicle.
export { VehicleFormScreen as default } from '@/components/fleet/VehicleFormScreen';
