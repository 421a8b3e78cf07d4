import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClass } from '../../hooks/useClasses';
import { joinDetails } from '../../i18n/formatText';
import type { MemberDetails, MemberEnrolment } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { ActionSheet } from '../common/ActionSheet';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { Section } from '../layout/Section';
import { describePeriod } from './memberFormat';

export function LearnerClasses({ member }: { member: MemberDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selected, setSelected] = useState<MemberEnrolment>();
  const canEnrol = member.status !== 'removed';
  if (!canEnrol && member.enrolments.length === 0) {
    return null;
  }

  function openEditor(action: 'add' | 'move' | 'end', fromClassId?: string) {
    navigation.navigate('EnrolmentEditor', {
      action,
      fromClassId,
      learners: [member],
    });
  }

  return (
    <Section title={t('classes.title')}>
      <RowGroup>
        {member.enrolments.map(enrolment => (
          <EnrolmentRow
            key={enrolment.id}
            enrolment={enrolment}
            onSelect={() => setSelected(enrolment)}
          />
        ))}
        {canEnrol && (
          <ListRow
            title={t('member.enrolment.add.title')}
            leading={<IconBox icon="plus" />}
            onPress={() => openEditor('add')}
          />
        )}
      </RowGroup>
      {selected && (
        <ActionSheet
          title={selected.className}
          actions={[
            {
              icon: 'swap-horizontal',
              label: t('member.enrolment.move.title'),
              onPress: () => openEditor('move', selected.classId),
            },
            {
              icon: 'logout',
              label: t('member.enrolment.end.title'),
              tone: 'danger',
              onPress: () => openEditor('end', selected.classId),
            },
          ]}
          onClose={() => setSelected(undefined)}
        />
      )}
    </Section>
  );
}

function EnrolmentRow({
  enrolment,
  onSelect,
}: {
  enrolment: MemberEnrolment;
  onSelect: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const isArchived = useClass(enrolment.classId)?.isArchived;
  if (enrolment.isPending) {
    return (
      <ListRow
        title={enrolment.className}
        leading={<IconBox icon="account-clock-outline" tone="warning" />}
        pill={{ label: t('member.waiting'), tone: 'warning' }}
        onPress={() => navigation.navigate('PendingEnrolments')}
      />
    );
  }
  const hasEnded = !!enrolment.endsOn && enrolment.endsOn < dates.today;
  return (
    <ListRow
      title={enrolment.className}
      subtitle={joinDetails(
        isArchived && t('classes.archivedClass'),
        describePeriod(t, dates, enrolment),
      )}
      leading={
        <IconBox
          icon="school-outline"
          tone={hasEnded ? 'neutral' : 'primary'}
        />
      }
      pill={
        hasEnded
          ? { label: t('member.period.ended'), tone: 'neutral' }
          : undefined
      }
      onPress={hasEnded ? undefined : onSelect}
    />
  );
}
