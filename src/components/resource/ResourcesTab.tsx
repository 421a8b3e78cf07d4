import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClass } from '../../hooks/useClasses';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useResources } from '../../hooks/useResources';
import type { Resource, ResourceKind } from '../../services/generated';
import { useMembership } from '../../store/AccountContext';
import type { ClassTabProps } from '../../types/navigation';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { OfflineNote } from '../form/SubmitButton';
import { Columns } from '../layout/Columns';
import { GroupedList } from '../layout/GroupedList';
import { QueryContent } from '../layout/QueryContent';
import { ScreenBody } from '../layout/Screen';
import { ResourceIcon } from './ResourceIcon';
import { describeVersionContent } from './resourceTypes';

export function ResourcesTab({ classId }: ClassTabProps) {
  const { t } = useTranslation();
  const query = useResources(classId);
  const isStaff = useMembership().role !== 'learner';
  const isArchived = useClass(classId)?.isArchived;
  return (
    <ScreenBody
      actionBar={isStaff && !isArchived && <AddButtons classId={classId} />}
    >
      <QueryContent query={query}>
        {({ items, topics }) => (
          <GroupedList
            sections={topics.map(topic => ({
              title: topic || t('resource.noTopic'),
              items: items.filter(item => item.topic === topic),
            }))}
            getKey={({ id }) => id}
            renderItem={resource => <ResourceRow resource={resource} />}
            emptyState={{
              icon: 'folder-open-outline',
              title: t('resource.empty.title'),
              message: t(
                isStaff ? 'resource.empty.staff' : 'resource.empty.learner',
              ),
            }}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </ScreenBody>
  );
}

function ResourceRow({
  resource: { id, title, current },
}: {
  resource: Resource;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={describeVersionContent(t, current)}
      leading={<ResourceIcon mime={current.file?.mime} />}
      pill={
        current.version > 1
          ? { label: t('resource.version', { number: current.version }) }
          : undefined
      }
      onPress={() => navigation.navigate('ResourceDetail', { resourceId: id })}
    />
  );
}

function AddButtons({ classId }: ClassTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getButtonProps = (kind: ResourceKind) => ({
    label: t(`resource.add.${kind}`),
    isDisabled: !isOnline,
    onPress: () =>
      navigation.navigate('ResourceEditor', { mode: 'create', classId, kind }),
  });
  return (
    <>
      <OfflineNote />
      <Columns>
        <Button
          variant="secondary"
          icon="link-variant"
          {...getButtonProps('link')}
        />
        <Button icon="plus" {...getButtonProps('file')} />
      </Columns>
    </>
  );
}
