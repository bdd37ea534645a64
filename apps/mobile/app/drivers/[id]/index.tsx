// Driver Detail.
export { DriverScreen as default } from '@/components/drivers/DriverScreen';
