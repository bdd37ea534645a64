// The Cameras tab.
import { Screen } from '@/components/ui';

export default function CamerasTab() {
  return <Screen title="Cameras" />;
}
