// Vehicles.
export { VehiclesScreen as default } from '@/components/fleet/VehiclesScreen';
