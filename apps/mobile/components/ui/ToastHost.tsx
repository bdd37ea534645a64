// Draws the current toast, and takes it away again.
import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { motionMs, radius, shadows, size, space } from '@/constants';
import { useToast } from '@/lib/toast';
import { Banner } from './Banner';

/** A sheet covers everything beneath it, so each has a host, and the newest one draws. */
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

function useIsTopHost() {
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useHosts(({ ids }) => ids.at(-1) === id);
}

export function ToastHost() {
  return useIsTopHost() ? <Toast /> : null;
}

function Toast() {
  const { shown } = useToast();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.text);
    const stay = shown.failed ? 2 * motionMs.toast : motionMs.toast;
    const timer = setTimeout(() => useToast.setState({ shown: null }), stay);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;
  return (
    <View style={[styles.dock, { bottom: bottom + size.header + space.lg }]}>
      <View style={styles.toast}>
        <Banner text={shown.text} tone={shown.failed ? 'critical' : 'good'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: size.cardColumn,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
});
