// The frame of every screen: title, back button, actions, safe areas and the desk column.
import { can, type Permission } from '@fleet/core/common';
import { useFocusEffect, type Href } from 'expo-router';
import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '@/constants';
import { queryClient } from '@/lib/api';
import { haptics } from '@/lib/haptics';
import { useIsDesk } from '@/lib/layout';
import { goBack } from '@/lib/navigation';
import { useOnline } from '@/lib/online';
import { useMe } from '@/lib/session';
import { OfflineBanner } from './Banner';
import { IconButton } from './Button';
import { NotAllowed } from './QueryState';
import { Column, Row } from './Stacks';
import { Text } from './Text';

export const InTabContext = createContext(false);

/** The room that content must leave at the screen's edges. */
export function useScreenInsets() {
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  // iOS draws its tab bar over the screen and counts it as unsafe; elsewhere the bar stands below.
  const isAboveBar = use(InTabContext) && !isDesk && Platform.OS !== 'ios';
  return { top: isDesk ? 0 : insets.top, bottom: isAboveBar ? 0 : insets.bottom };
}

/** Names the browser's tab while the screen is in front. */
export function usePageTitle(title: string) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · Fleet`;
    }, [title]),
  );
}

export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = () => {
    haptics.tap();
    setRefreshing(true);
    void queryClient.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false));
  };
  return Platform.OS === 'web' ? undefined : (
    <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.accent} />
  );
}

export interface ScreenProps {
  title: string;
  subtitle?: string | null;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Where Back leads when the screen was opened from a link. */
  backTo?: Href;
  /** `scroll` pads and scrolls; `fill` leaves both to the content; `bare` also drops the header. */
  layout?: 'scroll' | 'fill' | 'bare';
  /** The content's greatest width at a desk. */
  width?: 'form' | 'column' | 'full';
  /** Other roles see a permission message in place of the content. */
  needs?: Permission;
  /** When the data on screen was fetched, for the offline banner. */
  dataFrom?: number | string | null;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export const columnOf = (width: ScreenProps['width'] = 'column') =>
  ({
    width: '100%',
    alignSelf: 'center',
    maxWidth: width === 'full' ? undefined : size[width],
  }) as const;

function Header({ title, subtitle, actions, backTo, width }: ScreenProps) {
  const inTab = use(InTabContext);
  const isDesk = useIsDesk();
  const { top } = useScreenInsets();
  return (
    <View style={[isDesk ? styles.deskHeader : styles.phoneHeader, { paddingTop: top }]}>
      <Row gap="xxs" style={[columnOf(width), styles.headerRow, !inTab && styles.withBack]}>
        {!inTab && <IconButton icon="chevron-back" label="Back" onPress={() => goBack(backTo)} />}
        <Column grow gap="none">
          <Text variant={inTab || isDesk ? 'title' : 'header'} heading={1} tight numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" tight numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row gap={isDesk ? 'sm' : 'xxs'}>{actions}</Row>
      </Row>
    </View>
  );
}

export function Screen(props: ScreenProps) {
  const { title, layout = 'scroll', width, needs, dataFrom, footer, children } = props;
  const { role } = useMe();
  const { bottom } = useScreenInsets();
  const refreshControl = usePullToRefresh();
  const online = useOnline();
  // At a desk a short form keeps its button beside it, rather than at the foot of the window.
  const hugs = useIsDesk() && layout === 'scroll' && Boolean(footer);
  usePageTitle(title);
  const allowed = !needs || can(role, needs);
  const content = allowed ? children : <NotAllowed />;
  if (layout === 'bare')
    return (
      <View role="main" style={styles.screen}>
        {content}
      </View>
    );
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <Header {...props} actions={allowed && props.actions} />
      {!online && (
        <View style={[columnOf(width), styles.banner]}>
          <OfflineBanner dataFrom={dataFrom} />
        </View>
      )}
      {layout === 'fill' ? (
        <View style={[columnOf(width), styles.fill]}>{content}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={hugs && styles.hugging}
          contentContainerStyle={[
            columnOf(width),
            styles.padded,
            { paddingBottom: hugs ? space.xxs : space.xl + bottom },
          ]}
        >
          {content}
        </ScrollView>
      )}
      {allowed && footer && (
        <View style={[!hugs && styles.footer, { paddingBottom: bottom }]}>
          <View style={[columnOf(width), styles.footerBody]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  fill: { flex: 1 },
  hugging: { flexGrow: 0 },
  padded: { padding: space.lg, gap: space.gap },
  phoneHeader: {
    backgroundColor: colors.bar,
    borderBottomWidth: size.hairline,
    borderColor: colors.separator,
  },
  deskHeader: { marginTop: space.gap },
  headerRow: { minHeight: size.bar, paddingHorizontal: space.lg, paddingVertical: space.xxs },
  withBack: { paddingLeft: space.xxs },
  banner: { paddingHorizontal: space.lg, paddingTop: space.gap },
  footer: {
    backgroundColor: colors.bar,
    borderTopWidth: size.hairline,
    borderColor: colors.separator,
  },
  footerBody: { paddingHorizontal: space.lg, paddingVertical: space.gap, gap: space.sm },
});
