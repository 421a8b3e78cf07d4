import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../i18n/errorMessages';
import { isAccessError } from '../../services/apiErrors';
import type { QueryState } from '../../types/query';
import { EntranceView } from '../animations/EntranceView';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { ErrorBanner } from '../common/ErrorBanner';
import { Skeleton, SkeletonRows } from '../common/Skeleton';
import { ScrollBody } from './ScrollBody';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Skeleton parts in the shape of the content. Defaults to a list. */
  skeleton?: ReactNode;
  /** Replaces the banner that a failed refresh puts over loaded content. */
  refreshErrorBanner?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, offline, error and not-available states of a screen's main query. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows rowCount={6} />,
  refreshErrorBanner = <RefreshErrorBanner query={query} />,
  children,
}: QueryContentProps<Data>) {
  if (isAccessError(query.error)) {
    return <UnavailablePage message={describeError(query.error)} />;
  }
  if (query.data === undefined) {
    return query.error ? (
      <LoadErrorPage query={query} />
    ) : (
      <Skeleton>{skeleton}</Skeleton>
    );
  }
  return (
    <EntranceView style={styles.content}>
      {!!query.error && refreshErrorBanner}
      {children(query.data)}
    </EntranceView>
  );
}

export function UnavailablePage({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backAction = {
    label: t('common.unavailable.goBack'),
    onPress: () => navigation.goBack(),
  };
  return (
    <ScrollBody>
      <EmptyState
        icon="eye-off-outline"
        title={t('common.unavailable.title')}
        message={message}
        action={navigation.canGoBack() ? backAction : undefined}
      />
    </ScrollBody>
  );
}

function LoadErrorPage({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScrollBody onRefresh={query.refetch}>
      <EmptyState
        icon={isOnline ? 'cloud-alert-outline' : 'wifi-off'}
        title={t(isOnline ? 'common.loadFailed' : 'common.offline.title')}
        message={
          isOnline
            ? describeError(query.error)
            : t('common.offline.nothingLoaded')
        }
        action={{
          label: t('common.tryAgain'),
          icon: 'refresh',
          onPress: () => void query.refetch(),
        }}
      />
    </ScrollBody>
  );
}

export function RefreshErrorBanner({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <ErrorBanner
      error={query.error}
      title={t('common.refreshFailed')}
      onRetry={() => void query.refetch()}
    />
  ) : (
    <Banner
      tone="primary"
      icon="wifi-off"
      title={t('common.offline.title')}
      message={t('common.offline.showingLoaded')}
    />
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
