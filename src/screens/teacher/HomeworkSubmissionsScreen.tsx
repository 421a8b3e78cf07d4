import { useTranslation } from 'react-i18next';

import { DetailSkeleton } from '../../components/common/Skeleton';
import { RecordActions } from '../../components/form/RecordActions';
import { SubmitButton } from '../../components/form/SubmitButton';
import { EntryRow } from '../../components/homework/EntryRow';
import { InstructionsCard } from '../../components/homework/InstructionsCard';
import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import {
  useHomeworkMutations,
  useHomeworkWithEntries,
} from '../../hooks/useHomework';
import type { HomeworkEntry } from '../../services/generated';
import type { ScreenProps } from '../../types/navigation';

const sections = [
  { status: 'submitted', titleKey: 'homework.status.toMark' },
  { status: undefined, titleKey: 'homework.status.missing' },
  { status: 'returned', titleKey: 'homework.status.returned' },
] as const;

export function HomeworkSubmissionsScreen({
  route,
  navigation,
}: ScreenProps<'HomeworkDetail'>) {
  const { t } = useTranslation();
  const { homeworkId } = route.params;
  const query = useHomeworkWithEntries(homeworkId);
  const { deleteHomework } = useHomeworkMutations();
  const homework = query.data?.homework;
  const firstUnmarkedEntry = query.data?.entries.find(
    ({ status }) => status === 'submitted',
  );

  const openEntry = ({ learnerId, displayName }: HomeworkEntry) =>
    navigation.navigate('HomeworkMarking', {
      homeworkId,
      learnerId,
      displayName,
    });

  return (
    <Screen
      title={t('homework.detailTitle')}
      subtitle={homework?.className}
      headerActions={
        homework && (
          <RecordActions
            title={homework.title}
            editLabel={t('common.edit')}
            deletionMessage={t('homework.deletion.message')}
            onEdit={() => navigation.navigate('HomeworkEditor', { homework })}
            deleteRecord={() => deleteHomework({ path: { homeworkId } })}
          />
        )
      }
      actionBar={
        firstUnmarkedEntry && (
          <SubmitButton
            icon="pencil-outline"
            label={t('homework.marking.start')}
            onPress={() => openEntry(firstUnmarkedEntry)}
          />
        )
      }
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {data => (
          <GroupedList
            header={<InstructionsCard homework={data.homework} />}
            sections={sections.map(({ status, titleKey }) => ({
              title: t(titleKey),
              items: data.entries.filter(entry => entry.status === status),
            }))}
            getKey={({ learnerId }) => learnerId}
            renderItem={entry => (
              <EntryRow entry={entry} onPress={() => openEntry(entry)} />
            )}
            emptyState={{
              icon: 'account-group-outline',
              title: t('homework.noLearners.title'),
              message: t('homework.noLearners.message'),
            }}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
