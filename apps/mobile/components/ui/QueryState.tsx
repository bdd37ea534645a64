// What shows in place of data: loading, nothing yet, or why it failed.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, space, type ColorName, type IconName } from '@/constants';
import { messageOf, statusOf } from '@/lib/api';
import { Button } from './Button';
import { IconTile } from './Icon';
import { SkeletonRows } from './Skeleton';
import { Column } from './Stacks';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  text?: string;
  color?: ColorName;
  action?: ReactNode;
}

export function EmptyState({ icon, title, text, color, action }: EmptyProps) {
  return (
    <Column align="center" style={styles.empty}>
      <IconTile name={icon} color={color} large />
      <Column gap="xxs" align="center">
        <Text variant="header" center>
          {title}
        </Text>
        {text && (
          <Text color="muted" center>
            {text}
          </Text>
        )}
      </Column>
      {action}
    </Column>
  );
}

export const NotFound = () => (
  <EmptyState
    icon="help-circle-outline"
    color="neutral"
    title="Not found"
    text="It may have been removed, or the link may be wrong."
    action={<Button kind="secondary" label="Go to the map" href="/map" />}
  />
);

export const NotAllowed = ({ text = 'Your role does not allow this. Ask an admin.' }) => (
  <EmptyState
    icon="lock-closed-outline"
    color="neutral"
    title="You don't have permission"
    text={text}
  />
);

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const status = statusOf(error);
  if (status === 404) return <NotFound />;
  if (status === 403) return <NotAllowed text={messageOf(error)} />;
  return (
    <EmptyState
      icon={status === 0 ? 'cloud-offline-outline' : 'alert-circle-outline'}
      color="critical"
      title={status === 0 ? 'No connection' : 'Could not load this'}
      text={messageOf(error)}
      action={<Button kind="secondary" label="Try again" onPress={() => void onRetry()} />}
    />
  );
}

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Shown when the data is an empty list, or has empty `items`. */
  empty?: EmptyProps;
  children: (data: Data) => ReactNode;
}

function isEmpty(data: unknown) {
  const list = data instanceof Object && 'items' in data ? data.items : data;
  return Array.isArray(list) && list.length === 0;
}

/** Data already on screen outlasts a failed refresh, unless it is now gone or forbidden. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  empty,
  children,
}: Props<Data>) {
  const { data, error, refetch } = query;
  const isWithdrawn = statusOf(error) === 403 || statusOf(error) === 404;
  if (error && (data === undefined || isWithdrawn))
    return <ErrorState error={error} onRetry={refetch} />;
  if (data === undefined) return skeleton;
  if (empty && isEmpty(data)) return <EmptyState {...empty} />;
  return children(data);
}

const styles = StyleSheet.create({
  empty: { alignSelf: 'center', maxWidth: size.dialog, padding: space.xl },
});
