// What saving a requirement would change, worked out by the server as the form is filled in.
import {
  requirementRoutes,
  type ChangePreview,
  type RequirementRule,
} from '@fleet/core/compliance';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Card, ListRow, QueryState, Rows, SkeletonRows } from '@/components/ui';
import type { ColorName, IconName } from '@/constants';
import { unfitLook } from '@/constants/compliance';
import { callApi } from '@/lib/api';
import { countOf } from '@/lib/format';
import { useDebounced } from '@/lib/useDebounced';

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

const previewOf = (id: string | undefined, body: RequirementRule) =>
  id
    ? callApi(requirementRoutes.previewChange, { params: { id }, body })
    : callApi(requirementRoutes.previewNew, { body });

export function PreviewCard({ id, rule }: { id?: string; rule: RequirementRule }) {
  const settled = useDebounced(JSON.stringify(rule));
  const preview = useQuery({
    queryKey: ['requirement preview', id, settled],
    queryFn: () => previewOf(id, JSON.parse(settled) as RequirementRule),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const subjects = (count: number) => countOf(count, rule.subject);
  return (
    <Card flush title="What will change" icon="eye-outline" aria-live="polite">
      <QueryState query={preview} skeleton={<SkeletonRows />}>
        {(changes) => {
          const happening = (Object.keys(changeLooks) as Change[]).filter(
            (name) => changes[name].count > 0,
          );
          return (
            <Rows>
              <ListRow
                icon="people-outline"
                color="neutral"
                title={`Applies to ${subjects(changes.appliesTo)}`}
                subtitle={happening.length === 0 ? 'No status or due date changes' : null}
              />
              {happening.map((name) => {
                const { count, examples } = changes[name];
                const { words, icon, color } = changeLooks[name];
                const more = count > examples.length ? ` and ${count - examples.length} more` : '';
                return (
                  <ListRow
                    key={name}
                    {...{ icon, color }}
                    title={`${subjects(count)} ${words}`}
                    subtitle={examples.join(', ') + more}
                  />
                );
              })}
            </Rows>
          );
        }}
      </QueryState>
    </Card>
  );
}
