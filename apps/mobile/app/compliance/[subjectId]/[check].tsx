// One requirement or item of a vehicle or driver.
export { CheckScreen as default } from '@/components/compliance/check/CheckScreen';
