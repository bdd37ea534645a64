// What shows when a screen throws.
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { Button, Column, EmptyState } from '@/components/ui';
import { colors } from '@/constants';
import { reportCrash } from '@/lib/crash';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportCrash(error), [error]);
  return (
    <Column grow justify="center" role="alert" style={{ backgroundColor: colors.screen }}>
      <EmptyState
        icon="alert-circle-outline"
        color="critical"
        title="Something went wrong"
        text="The app hit a fault. What you have saved is safe."
        action={<Button label="Try again" onPress={() => void retry()} />}
      />
    </Column>
  );
}
