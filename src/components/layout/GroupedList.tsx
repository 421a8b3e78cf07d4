import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createThemedStyles } from '../../store/ThemeContext';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { SectionHeader } from '../common/SectionHeader';
import { renderFormScrollView } from './FormScrollView';
import { useScrollContentStyle } from './Screen';

export interface ListSection<Item> {
  title?: string;
  items: readonly Item[];
}

interface GroupedListProps<Item> {
  /** A section with no items is not shown. */
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState?: EmptyStateProps;
  /** `rows` joins a section's items into one card. `cards` gives each item a card of its own. */
  variant?: 'rows' | 'cards';
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** A virtualised list of cards under section headings. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderItem,
  emptyState,
  variant = 'rows',
  header,
  footer,
  onRefresh,
  onEndReached,
}: GroupedListProps<Item>) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const contentStyle = useScrollContentStyle();
  const cells = sections.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      item,
      title: index === 0 ? title : undefined,
      startsCard: variant === 'cards' || index === 0,
      endsCard: variant === 'cards' || index === items.length - 1,
    })),
  );

  return (
    <FlatList
      data={cells}
      keyExtractor={cell => getKey(cell.item)}
      renderItem={({ item: cell }) => (
        <>
          {!!cell.title && <SectionHeader title={cell.title} />}
          <View
            style={[
              styles.cell,
              cell.startsCard && styles.cardStart,
              cell.endsCard && styles.cardEnd,
            ]}
          >
            {renderItem(cell.item)}
          </View>
        </>
      )}
      ListHeaderComponent={
        header ? <View style={styles.supplement}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={styles.supplement}>{footer}</View> : null
      }
      ListEmptyComponent={emptyState && <EmptyState {...emptyState} />}
      initialNumToRender={12}
      windowSize={7}
      renderScrollComponent={renderFormScrollView}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      contentContainerStyle={contentStyle}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardStart: {
    borderTopWidth: 1,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  cardEnd: {
    marginBottom: spacing.md,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
  supplement: { gap: spacing.md, marginBottom: spacing.md },
}));
