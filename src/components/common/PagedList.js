import { FlashList } from '@shopify/flash-list';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { useRefresh } from '../../hooks/useRefresh';
import { colors, radii, spacing } from '../../theme';
import Button from './Button';
import Divider from './Divider';
import QueryState from './QueryState';

const getItemId = item => item.id;

/**
 * An endless list for a `usePagedQuery` result, inside `<Screen scroll={false}>`. Rows share one
 * divided card, unless `grouped` is false. `header`, `empty`, `skeleton` and `footer` are elements.
 */
const PagedList = ({
  query,
  renderItem,
  header,
  footer,
  empty,
  skeleton,
  errorTitle,
  grouped = true,
  keyExtractor = getItemId,
  ...listProps
}) => {
  const refresh = useRefresh(query.refetch);
  const items = query.data ?? [];

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  };

  const renderRow = ({ item, index }) =>
    grouped ? (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          index === items.length - 1 && styles.lastRow,
        ]}
      >
        {index > 0 && <Divider />}
        {renderItem({ item, index })}
      </View>
    ) : (
      <View style={index > 0 && styles.separateRow}>
        {renderItem({ item, index })}
      </View>
    );

  return (
    <FlashList
      data={items}
      renderItem={renderRow}
      keyExtractor={keyExtractor}
      onEndReached={handleEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          {...refresh}
          colors={[colors.primary]}
          tintColor={colors.primary}
        />
      }
      ListHeaderComponent={
        <View style={[styles.header, header && styles.filledHeader]}>
          {header}
          <QueryState query={query} skeleton={skeleton} errorTitle={errorTitle}>
            {() => items.length === 0 && empty}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && (
            <ActivityIndicator
              color={colors.primary}
              aria-label="Loading more"
            />
          )}
          {query.isFetchNextPageError && (
            <Button
              variant="outline"
              label="Try loading more again"
              onPress={query.fetchNextPage}
            />
          )}
          {footer}
        </View>
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  filledHeader: { paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingVertical: spacing.lg },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  separateRow: { paddingTop: spacing.md },
});

export default PagedList;
