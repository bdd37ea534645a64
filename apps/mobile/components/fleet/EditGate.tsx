// Loads a record before its form opens, so that the form starts from what is saved.
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryState, Screen } from '@/components/ui';

interface Props<Entity> {
  title: string;
  query: UseQueryResult<Entity>;
  children: (entity: Entity) => ReactNode;
}

export function EditGate<Entity>({ title, query, children }: Props<Entity>) {
  const fresh = query.isFetchedAfterMount ? query.data : undefined;
  if (fresh) return children(fresh);
  return (
    <Screen title={title} width="form">
      <QueryState query={{ ...query, data: undefined }}>{() => null}</QueryState>
    </Screen>
  );
}
