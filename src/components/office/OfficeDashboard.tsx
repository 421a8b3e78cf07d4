import { useTranslation } from 'react-i18next';

import { useOfficeSummary } from '../../hooks/useOffice';
import { Section } from '../layout/Section';
import { SectionQuery } from '../layout/SectionQuery';
import { DailyOverview } from './DailyOverview';
import { countPendingWork, PendingWork } from './PendingWork';
import { QuickActions } from './QuickActions';
import { SetupChecklist } from './SetupChecklist';

export function OfficeDashboard() {
  const { t } = useTranslation();
  const summaryQuery = useOfficeSummary();
  const summary = summaryQuery.data;
  const isNewMasjid = summary?.hasRegisters === false;
  return (
    <>
      {isNewMasjid ? (
        <SetupChecklist summary={summary} />
      ) : (
        <DailyOverview learnerCount={summary?.learnerCount} />
      )}
      {!(isNewMasjid && countPendingWork(summary) === 0) && (
        <Section title={t('office.waiting.title')}>
          <SectionQuery query={summaryQuery}>
            {data => <PendingWork summary={data} />}
          </SectionQuery>
        </Section>
      )}
      <QuickActions />
    </>
  );
}
