// What saving a requirement would change, for the admin to accept or reconsider.
import type { ChangePreview, RequirementRule } from '@fleet/core/compliance';
import { Button, ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import type { ColorName, IconName } from '@/constants';
import { unfitLook } from '@/constants/compliance';
import { countOf, formatNumber } from '@/lib/format';

type Change = Exclude<keyof ChangePreview, 'appliesTo'>;

const changeLooks: Record<Change, { words: string; icon: IconName; color: ColorName }> = {
  nowUnfit: { words: 'will be unfit to drive', ...unfitLook },
  nowOverdue: { words: 'will be overdue', icon: 'alert-circle', color: 'critical' },
  added: { words: 'will be newly covered', icon: 'add', color: 'info' },
  missing: { words: 'will show as missing', icon: 'help-circle', color: 'text' },
  rescheduled: {
    words: 'will get a new due date or limit',
    icon: 'calendar-outline',
    color: 'warning',
  },
  dropped: { words: 'will no longer be covered', icon: 'remove', color: 'neutral' },
  noLongerUnfit: { words: 'will no longer be unfit for this', icon: 'checkmark', color: 'good' },
};

export interface Proposal {
  rule: RequirementRule;
  changes: ChangePreview;
}

interface Props extends Proposal {
  /** Saves the rule, or goes back to the form. */
  onDecide: (isAccepted: boolean) => void;
}

export function PreviewSheet({ rule, changes, onDecide }: Props) {
  const subjects = (count: number) => countOf(count, rule.subject);
  const happening = (Object.keys(changeLooks) as Change[]).filter(
    (name) => changes[name].count > 0,
  );
  return (
    <Sheet
      title="What will change"
      onClose={() => onDecide(false)}
      footer={
        <>
          <Button label="Save requirement" onPress={() => onDecide(true)} />
          <Button kind="plain" label="Keep editing" onPress={() => onDecide(false)} />
        </>
      }
    >
      <Text color="muted">
        {rule.title} will apply to {subjects(changes.appliesTo)}.
        {happening.length === 0 && ' No status or due date changes.'}
      </Text>
      {happening.length > 0 && (
        <RowGroup>
          {happening.map((name) => {
            const { count, examples } = changes[name];
            const { words, icon, color } = changeLooks[name];
            const more =
              count > examples.length ? ` and ${formatNumber(count - examples.length)} more` : '';
            return (
              <ListRow
                key={name}
                {...{ icon, color }}
                title={`${subjects(count)} ${words}`}
                subtitle={examples.join(', ') + more}
              />
            );
          })}
        </RowGroup>
      )}
    </Sheet>
  );
}
