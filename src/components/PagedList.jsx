import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { colors, radii, sizes, spacing } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { FloatingButton } from './FloatingButton';
import { QueryContent } from './QueryContent';

// FlashList's default on a phone, in dp.
const DRAW_DISTANCE = 250;
const NO_ANCHORING = { disabled: true };
const IMMEDIATE_VIEWABILITY = { minimumViewTime: 0 };

/**
 * The virtualised list of a usePagedQuery, with all of its states.
 *
 * @param props.variant "rows" joins the items into one card; "cards" spaces them.
 * @param props.gutter The space on each side of the items, in dp.
 * @param props.filters Search field and chips, fixed above the list.
 * @param props.header Content that scrolls with the items.
 * @param props.emptyState EmptyState's props, shown unless isFiltered.
 * @param props.action { label, icon, onPress }: floats, or is the empty state's button.
 */
export function PagedList({
  query,
  filters,
  isFiltered,
  emptyState,
  action,
  ...listProps
}) {
  const { t } = useTranslation();
  const primaryAction = action ? { icon: Plus, ...action } : undefined;
  const isEmpty = query.data?.length === 0;
  const showsEmptyState = isEmpty && !isFiltered && !query.isPlaceholderData;
  const emptyContent = showsEmptyState ? (
    <EmptyState action={primaryAction} {...emptyState} />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('states.noResultsTitle')}
      hint={t('states.noResultsHint')}
    />
  );

  return (
    <View style={styles.container}>
      {Boolean(filters) && <View style={styles.filters}>{filters}</View>}
      <QueryContent
        query={query}
        skeletonStyle={filters && styles.underFilters}
      >
        {items =>
          isEmpty && !listProps.header ? (
            emptyContent
          ) : (
            <ItemList
              query={query}
              items={items}
              emptyContent={emptyContent}
              hasFilters={Boolean(filters)}
              hasAction={Boolean(action)}
              {...listProps}
            />
          )
        }
      </QueryContent>
      {primaryAction && query.data && !showsEmptyState && (
        <FloatingButton {...primaryAction} />
      )}
    </View>
  );
}

function ItemList({
  query,
  items,
  renderItem,
  getKey = item => item.id,
  variant = 'rows',
  gutter = spacing.lg,
  header,
  emptyContent,
  hasFilters,
  hasAction,
}) {
  const insets = useSafeAreaInsets();
  const refresh = usePullToRefresh();
  const actionHeight = hasAction ? sizes.control + spacing.lg : 0;
  const padding = {
    paddingHorizontal: gutter,
    paddingTop: hasFilters ? 0 : spacing.lg,
    paddingBottom: insets.bottom + spacing.lg + actionHeight,
  };

  function getItemStyle(index) {
    return variant === 'cards'
      ? styles.card
      : [
          styles.row,
          index === 0 && styles.firstRow,
          index === items.length - 1 && styles.lastRow,
        ];
  }

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  function reportVisibleRow({ viewableItems: [firstRow] }) {
    if (firstRow) {
      query.setVisibleRowIndex?.(firstRow.index);
    }
  }

  return (
    <VisibleFirstList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={getItemStyle(index)}>{renderItem(item, index)}</View>
      )}
      onEndReached={fetchNextPage}
      onViewableItemsChanged={reportVisibleRow}
      viewabilityConfig={IMMEDIATE_VIEWABILITY}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={emptyContent}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...refresh}
    />
  );
}

/** A FlashList that mounts the rows outside the viewport only after its first frame. */
function VisibleFirstList(props) {
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return <FlashList drawDistance={drawDistance} {...props} />;
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.brand}
        style={styles.spinner}
      />
    );
  }
  return query.isFetchNextPageError ? (
    <Button
      variant="text"
      label={t('common.retry')}
      onPress={query.fetchNextPage}
    />
  ) : null;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  filters: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  underFilters: { paddingTop: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  card: { paddingBottom: spacing.md },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    // The divider is a top border: a row of fractional height can overlap the one above.
    borderBottomWidth: 0,
  },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  spinner: { padding: spacing.lg },
});
