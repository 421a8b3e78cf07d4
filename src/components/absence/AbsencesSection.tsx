import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAbsenceFollowUps } from '../../hooks/useAbsences';
import { useClasses } from '../../hooks/useClasses';
import { useMembership } from '../../store/AccountContext';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { Section } from '../layout/Section';
import { SectionQuery } from '../layout/SectionQuery';
import { LearnerRow } from './LearnerRow';

export function AbsencesSection() {
  const { role } = useMembership();
  const hasClasses = !!useClasses().data?.length;
  return (
    hasClasses && (role === 'learner' ? <LearnerSection /> : <StaffSection />)
  );
}

function StaffSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAbsenceFollowUps();
  const total = query.data?.flaggedCount ?? 0;
  const hasMore = total > (query.data?.items.length ?? 0);
  const openOverview = () => navigation.navigate('Absences', {});
  return (
    <Section
      title={t('absence.followUp.title')}
      action={{
        label: hasMore
          ? t('absence.followUp.seeAll', { total })
          : t('common.seeAll'),
        onPress: openOverview,
      }}
    >
      <SectionQuery query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map(({ learner, absenceCount }) => (
              <LearnerRow
                key={learner.id}
                learner={learner}
                subtitle={t('register.recentAbsences', { count: absenceCount })}
              />
            ))}
            {items.length === 0 && (
              <ListRow
                title={t('absence.followUp.none')}
                leading={<IconBox icon="check-bold" tone="success" />}
                onPress={openOverview}
              />
            )}
          </RowGroup>
        )}
      </SectionQuery>
    </Section>
  );
}

function LearnerSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const learnerId = useMembership().id;
  return (
    <Section
      title={t('absence.attendance')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Absences'),
      }}
    >
      <RowGroup>
        <ListRow
          title={t('absence.form.report')}
          subtitle={t('absence.form.invitation')}
          leading={<IconBox icon="calendar-edit-outline" tone="info" />}
          onPress={() =>
            navigation.navigate('AbsenceReportEditor', { learnerId })
          }
        />
      </RowGroup>
    </Section>
  );
}
