import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsenceReportRow } from '../../components/absence/AbsenceReportRow';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SubmitButton } from '../../components/form/SubmitButton';
import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useAbsenceReports } from '../../hooks/useAbsences';
import type { ScreenProps } from '../../types/navigation';

const TABS = ['pending', 'reviewed'] as const;

export function AbsenceReportsScreen({
  navigation,
}: ScreenProps<'AbsenceReports'>) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('pending');
  const query = useAbsenceReports({ isPending: tab === 'pending' });
  return (
    <Screen
      title={t('absence.reports.title')}
      headerAccessory={
        <SegmentedControl
          options={TABS.map(value => ({
            value,
            label: t(`absence.reports.${value}.tab`),
          }))}
          value={tab}
          onChange={setTab}
        />
      }
      actionBar={
        <SubmitButton
          icon="calendar-edit-outline"
          label={t('absence.form.record')}
          onPress={() => navigation.navigate('AbsenceLearnerPicker')}
        />
      }
    >
      <QueryContent key={tab} query={query}>
        {reports => (
          <GroupedList
            variant="cards"
            sections={[{ items: reports }]}
            getKey={report => report.id}
            renderItem={report => (
              <AbsenceReportRow
                report={report}
                showsLearner
                hidesStatus={tab === 'pending'}
              />
            )}
            emptyState={{
              icon: 'text-box-check-outline',
              title: t(`absence.reports.${tab}.emptyTitle`),
              message: t(`absence.reports.${tab}.emptyMessage`),
            }}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
