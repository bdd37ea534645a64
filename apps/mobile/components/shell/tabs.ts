// The five tabs.
import { useOpenAlertCount } from '@/lib/hooks/events';

export const tabs = [
  {
    name: 'map',
    label: 'Map',
    icon: 'map-outline',
    activeIcon: 'map',
    sf: { default: 'map', selected: 'map.fill' },
  },
  {
    name: 'cameras',
    label: 'Cameras',
    icon: 'videocam-outline',
    activeIcon: 'videocam',
    sf: { default: 'video', selected: 'video.fill' },
  },
  {
    name: 'alerts',
    label: 'Alerts',
    icon: 'notifications-outline',
    activeIcon: 'notifications',
    sf: { default: 'bell', selected: 'bell.fill' },
  },
  {
    name: 'compliance',
    label: 'Compliance',
    icon: 'shield-checkmark-outline',
    activeIcon: 'shield-checkmark',
    sf: { default: 'checkmark.shield', selected: 'checkmark.shield.fill' },
  },
  {
    name: 'more',
    label: 'More',
    icon: 'ellipsis-horizontal-circle-outline',
    activeIcon: 'ellipsis-horizontal-circle',
    sf: { default: 'ellipsis.circle', selected: 'ellipsis.circle.fill' },
  },
] as const;

type Tab = (typeof tabs)[number];

export function useTabCounts(): Partial<Record<Tab['name'], string>> {
  const open = useOpenAlertCount();
  return open === 0 ? {} : { alerts: open > 99 ? '99+' : String(open) };
}
