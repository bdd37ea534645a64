// Edit a vehicle.
export { EditVehicleScreen as default } from '@/components/fleet/VehicleFormScreen';
