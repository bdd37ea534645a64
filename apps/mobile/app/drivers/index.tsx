// Drivers and their scores.
export { DriversScreen as default } from '@/components/drivers/DriversScreen';
