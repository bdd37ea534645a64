// The Compliance tab.
import { Screen } from '@/components/ui';

export default function ComplianceTab() {
  return <Screen title="Compliance" />;
}
