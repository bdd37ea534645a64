// An address that leads nowhere.
import { NotFound, Screen } from '@/components/ui';

export default function Unknown() {
  return (
    <Screen title="Unknown address">
      <NotFound />
    </Screen>
  );
}
