// The More tab.
import { Screen } from '@/components/ui';

export default function MoreTab() {
  return <Screen title="More" />;
}
