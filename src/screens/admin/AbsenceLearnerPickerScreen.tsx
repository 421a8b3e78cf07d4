import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { TextField } from '../../components/common/TextField';
import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useAbsenceOverview } from '../../hooks/useAbsences';
import { formatLearnerName, joinDetails } from '../../i18n/formatText';
import type { AbsenceOverviewEntry } from '../../services/generated';
import type { ScreenProps } from '../../types/navigation';

const COMBINING_MARK = /[\u0300-\u036F\u064B-\u065F]/g;

function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(COMBINING_MARK, '')
    .toLowerCase()
    .trim();
}

function buildSearchIndex(entries: AbsenceOverviewEntry[] = []) {
  return entries
    .map(entry => ({
      ...entry,
      searchKey: normalizeName(entry.learner.displayName),
    }))
    .sort((a, b) => (a.searchKey < b.searchKey ? -1 : 1));
}

/** The first step of recording a report that a guardian phoned in. */
export function AbsenceLearnerPickerScreen({
  navigation,
}: ScreenProps<'AbsenceLearnerPicker'>) {
  const { t } = useTranslation();
  const query = useAbsenceOverview();
  const [searchText, setSearchText] = useState('');
  const searchIndex = useMemo(
    () => buildSearchIndex(query.data?.entries),
    [query.data],
  );
  const normalizedText = normalizeName(searchText);
  const matches = searchIndex.filter(({ searchKey }) =>
    searchKey.includes(normalizedText),
  );
  return (
    <Screen title={t('absence.form.record')} hasCloseButton>
      <QueryContent query={query}>
        {() => (
          <GroupedList
            header={
              <TextField
                label={t('absence.picker.search')}
                icon="magnify"
                value={searchText}
                onChangeText={setSearchText}
                autoCorrect={false}
                returnKeyType="search"
              />
            }
            sections={[{ items: matches }]}
            getKey={({ learner }) => learner.id}
            renderItem={({ learner, classNames }) => (
              <ListRow
                title={formatLearnerName(learner.displayName)}
                subtitle={joinDetails(...classNames)}
                leading={<Avatar name={learner.displayName} />}
                onPress={() =>
                  navigation.replace('AbsenceReportEditor', {
                    learnerId: learner.id,
                  })
                }
              />
            )}
            emptyState={{
              icon: 'account-search-outline',
              title: t('absence.picker.emptyTitle'),
              message: t('absence.picker.emptyMessage'),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
