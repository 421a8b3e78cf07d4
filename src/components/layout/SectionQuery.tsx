import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { QueryState } from '../../types/query';
import { PulseView } from '../animations/PulseView';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { SkeletonRows } from '../common/Skeleton';

interface SectionQueryProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Gives one section of a page its own loading and error row, so that it blanks no other section. */
export function SectionQuery<Data>({
  query,
  children,
}: SectionQueryProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.error) {
    return (
      <PulseView accessible role="progressbar" aria-label={t('common.loading')}>
        <SkeletonRows rowCount={1} />
      </PulseView>
    );
  }
  return (
    <RowGroup>
      <ListRow
        title={t(isOnline ? 'common.loadFailed' : 'common.offline.title')}
        leading={
          <IconBox
            icon={isOnline ? 'cloud-alert-outline' : 'wifi-off'}
            tone="neutral"
          />
        }
        action={
          <IconButton
            icon="refresh"
            color="primary"
            label={t('common.reload')}
            onPress={() => void query.refetch()}
          />
        }
      />
    </RowGroup>
  );
}
