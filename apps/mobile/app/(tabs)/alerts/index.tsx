// The Alerts tab.
import { Screen } from '@/components/ui';

export default function AlertsTab() {
  return <Screen title="Alerts" />;
}
