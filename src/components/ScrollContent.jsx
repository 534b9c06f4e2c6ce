import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme';

/** The scrolling body of a detail screen (isRefreshable) or a form. */
export function ScrollContent({ isRefreshable, children, ...props }) {
  const insets = useSafeAreaInsets();
  const refresh = usePullToRefresh();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={
        isRefreshable ? <RefreshControl {...refresh} /> : undefined
      }
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.lg + insets.bottom },
      ]}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
});
