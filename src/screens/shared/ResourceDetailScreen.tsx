import { useTranslation } from 'react-i18next';

import { DetailSkeleton } from '../../components/common/Skeleton';
import { RecordActions } from '../../components/form/RecordActions';
import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import {
  CurrentVersionCard,
  EarlierVersionRow,
  VersionButtons,
} from '../../components/resource/ResourceVersions';
import { useClass } from '../../hooks/useClasses';
import { useResource, useResourceMutations } from '../../hooks/useResources';
import { joinDetails } from '../../i18n/formatText';
import { getAccessibleData } from '../../services/apiErrors';
import { useMembership } from '../../store/AccountContext';
import type { ScreenProps } from '../../types/navigation';

export function ResourceDetailScreen({
  route,
  navigation,
}: ScreenProps<'ResourceDetail'>) {
  const { t } = useTranslation();
  const { resourceId } = route.params;
  const query = useResource(resourceId);
  const { deleteResource } = useResourceMutations();
  const isStaff = useMembership().role !== 'learner';
  const resource = getAccessibleData(query)?.resource;
  const schoolClass = useClass(resource?.classId);

  return (
    <Screen
      title={t('resource.title')}
      subtitle={joinDetails(schoolClass?.name, resource?.topic)}
      headerActions={
        isStaff &&
        resource && (
          <RecordActions
            title={resource.title}
            editLabel={t('resource.editor.details')}
            deletionMessage={t('resource.deletionMessage')}
            onEdit={() =>
              navigation.navigate('ResourceEditor', {
                mode: 'details',
                resource,
              })
            }
            deleteRecord={() => deleteResource({ path: { resourceId } })}
          />
        )
      }
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {history => (
          <ScreenBody
            actionBar={<VersionButtons version={history.resource.current} />}
          >
            <GroupedList
              header={
                <CurrentVersionCard
                  resource={history.resource}
                  isStaff={isStaff}
                />
              }
              sections={[
                {
                  title: t('resource.history'),
                  items: history.earlierVersions,
                },
              ]}
              getKey={({ version }) => String(version)}
              renderItem={version => <EarlierVersionRow version={version} />}
              onRefresh={query.refetch}
            />
          </ScreenBody>
        )}
      </QueryContent>
    </Screen>
  );
}
