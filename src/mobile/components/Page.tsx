import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toastClearance } from '@/mobile/state/toast';
import { column, makeStyles, space } from '@/mobile/theme';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { usePullToRefresh } from './usePullToRefresh';

const onWeb = Platform.OS === 'web';

interface Props extends PageHeaderProps {
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** Turn off for content that scrolls by itself, such as a `PagedList`. It then gets no padding. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

/** Every screen's frame. In a tab it has the drawer's button, and elsewhere a back button. */
export function Page({ footer, scroll = true, onRefresh, children, ...header }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const inTab = tabBarHeight !== undefined;
  const homeBarHeight = inTab ? 0 : insets.bottom;
  const clearance = (tabBarHeight ?? homeBarHeight) + (footer ? footerHeight : 0);

  useEffect(() => {
    if (focused) toastClearance.set(clearance);
  }, [focused, clearance]);

  return (
    <View
      style={[
        styles.page,
        onWeb && !focused && styles.behind,
        { paddingTop: insets.top, paddingBottom: homeBarHeight },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <PageHeader {...header} nav={header.nav ?? (inTab ? 'drawer' : 'back')} />
        <View role="main" style={styles.fill}>
          {scroll ? (
            <ScrollView
              tabIndex={onWeb ? 0 : undefined}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              refreshControl={refreshControl}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, column]}>{children}</View>
          )}
          {footer ? (
            <View
              style={styles.footer}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              <View style={styles.footerContent}>{footer}</View>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  // A browser keeps the other tabs in the document, where the Tab key would still reach them.
  behind: { flex: 1, visibility: 'hidden' },
  fill: { flex: 1 },
  content: { ...column, flexGrow: 1, gap: space.lg, padding: space.lg, paddingBottom: space.xxl },
  footer: { borderTopWidth: 1, borderTopColor: palette.border },
  footerContent: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
