import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenVersion, useShareVersion } from '../../hooks/useResources';
import { joinDetails } from '../../i18n/formatText';
import type { Resource, ResourceVersion } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { ListRow } from '../common/ListRow';
import { OfflineNote } from '../form/SubmitButton';
import { Columns } from '../layout/Columns';
import { ResourceCover } from './ResourceCover';
import { ResourceIcon } from './ResourceIcon';
import { formatFileSize } from './resourceTypes';

function useVersionRowProps({
  version,
  uploadedAt,
  file,
  url = '',
}: ResourceVersion) {
  const { t } = useTranslation();
  const dates = useDates();
  return {
    title: file?.name ?? url.replace(/^https?:\/\//, ''),
    subtitle: joinDetails(
      dates.formatInstant(uploadedAt),
      file && formatFileSize(t, file.sizeBytes),
    ),

    pill: { label: t('resource.version', { number: version }) },
  };
}

export function CurrentVersionCard({
  resource,
  isStaff,
}: {
  resource: Resource;
  isStaff: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowProps = useVersionRowProps(resource.current);
  return (
    <Card>
      <ResourceCover file={resource.current.file} />
      <AppText variant="title" role="heading">
        {resource.title}
      </AppText>
      <CardHeader {...rowProps} />
      {isStaff && (
        <Button
          isCompact
          variant="secondary"
          icon="tray-arrow-up"
          label={t('resource.editor.version')}
          onPress={() =>
            navigation.navigate('ResourceEditor', { mode: 'version', resource })
          }
        />
      )}
    </Card>
  );
}

export function EarlierVersionRow({ version }: { version: ResourceVersion }) {
  const { pill, ...rowProps } = useVersionRowProps(version);
  const { onPress } = useOpenVersion(version);
  return (
    <ListRow
      {...rowProps}
      leading={<ResourceIcon mime={version.file?.mime} />}
      pill={{ ...pill, tone: 'neutral' }}
      onPress={onPress}
    />
  );
}

export function VersionButtons({ version }: { version: ResourceVersion }) {
  const { t } = useTranslation();
  const isDisabled = !useIsOnline();
  const shareProps = useShareVersion(version);
  const openProps = useOpenVersion(version);
  return (
    <>
      <OfflineNote />
      <Columns>
        <Button
          variant="secondary"
          icon="share-variant-outline"
          label={t('resource.share')}
          isDisabled={isDisabled}
          {...shareProps}
        />
        <Button
          icon="open-in-new"
          label={t('resource.open')}
          isDisabled={isDisabled}
          {...openProps}
        />
      </Columns>
    </>
  );
}
