import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { SectionQuery } from '../../components/layout/SectionQuery';
import { OfficeLinks } from '../../components/office/OfficeLinks';
import { PendingWork } from '../../components/office/PendingWork';
import { useOfficeSummary } from '../../hooks/useOffice';

export function OfficeScreen() {
  const { t } = useTranslation();
  const query = useOfficeSummary();
  return (
    <Screen title={t('office.title')}>
      <ScrollBody onRefresh={query.refetch}>
        <SectionQuery query={query}>
          {summary => <PendingWork summary={summary} />}
        </SectionQuery>
        <Section title={t('office.sections.people')}>
          <OfficeLinks
            tone="primary"
            screens={['Members', 'Invites', 'JoinLinks', 'ImportLearners']}
          />
        </Section>
        <Section title={t('office.sections.school')}>
          <OfficeLinks
            tone="success"
            screens={['Classes', 'DailyRegisters', 'Cancellations']}
          />
        </Section>
        <Section title={t('office.sections.masjid')}>
          <OfficeLinks tone="info" screens={['Export', 'MasjidEditor']} />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
