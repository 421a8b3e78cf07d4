import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../../hooks/useLayout';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { MarkStatus, RegisterEntry } from '../../services/generated';
import type { RegisterKey } from '../../services/register/registerKey';
import { EmptyState } from '../common/EmptyState';
import { RegisterRow, type RowLayout } from './RegisterRow';

const MIN_REGULAR_WIDTH = 375;

interface RegisterListProps {
  registerKey: RegisterKey;
  entries: RegisterEntry[];
  isFuture: boolean;
  header: ReactElement | null;
  footer: ReactElement;
  onSelectStatus: (entry: RegisterEntry, status: MarkStatus) => void;
  onRefresh: () => Promise<unknown>;
}

function useRowLayout(): RowLayout {
  const { width } = useWindowDimensions();
  if (useIsLargeText()) {
    return 'stacked';
  }
  return width < MIN_REGULAR_WIDTH ? 'narrow' : 'regular';
}

export function RegisterList({
  entries,
  header,
  footer,
  onRefresh,
  ...rowProps
}: RegisterListProps) {
  const { t } = useTranslation();
  const layout = useRowLayout();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      data={entries}
      keyExtractor={entry => entry.learnerId}
      renderItem={({ item }) => (
        <RegisterRow entry={item} layout={layout} {...rowProps} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <EmptyState
          icon="account-group-outline"
          title={t('register.empty.title')}
          message={t('register.empty.message')}
        />
      }
      initialNumToRender={12}
      windowSize={5}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
