// The choice of the web map's streets.
export { BaseMapScreen as default } from '@/components/map/base/BaseMapScreen';
