// The shape of the player while it loads.
import { Column, Skeleton } from '@/components/ui';
import { size } from '@/constants';

export const ReplaySkeleton = () => (
  <Column role="progressbar" aria-label="Loading">
    <Skeleton height={size.cardColumn} />
  </Column>
);
