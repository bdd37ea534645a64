// The Map tab.
import { Screen } from '@/components/ui';

export default function MapTab() {
  return <Screen title="Map" />;
}
