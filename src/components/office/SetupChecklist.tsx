import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfficeSummary } from '../../services/generated';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { HeroCard } from '../home/HeroCard';
import { Section } from '../layout/Section';
import { AddLearnersSheet } from './AddLearnersSheet';
import { HeroProgress } from './HeroProgress';

/** The steps from a new masjid to its first register. */
export function SetupChecklist({ summary }: { summary: OfficeSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAddingLearners, setIsAddingLearners] = useState(false);
  const steps = [
    {
      name: 'class',
      icon: 'school-outline',
      isDone: summary.classCount > 0,
      onPress: () => navigation.navigate('ClassEditor'),
    },
    {
      name: 'learners',
      icon: 'account-group-outline',
      isDone: summary.learnerCount > 0,
      onPress: () => setIsAddingLearners(true),
    },
    {
      name: 'teacher',
      icon: 'email-fast-outline',
      isDone: summary.staffCount > 1,
      onPress: () => navigation.navigate('InviteEditor'),
    },
    {
      name: 'register',
      icon: 'clipboard-check-outline',
      isDone: summary.hasRegisters,
      onPress: () => navigation.navigate('Classes'),
    },
  ] as const;
  return (
    <>
      <HeroCard>
        <HeroProgress
          doneCount={steps.filter(({ isDone }) => isDone).length}
          totalCount={steps.length}
          label={t('office.setup.stepsDone')}
        />
      </HeroCard>
      <Section title={t('office.setup.title')}>
        <RowGroup>
          {steps.map(({ name, icon, isDone, onPress }) => (
            <ListRow
              key={name}
              title={t(`office.setup.${name}.title`)}
              subtitle={isDone ? undefined : t(`office.setup.${name}.hint`)}
              leading={
                isDone ? (
                  <IconBox icon="check-bold" tone="success" />
                ) : (
                  <IconBox icon={icon} />
                )
              }
              pill={
                isDone
                  ? { label: t('common.done'), tone: 'success' }
                  : undefined
              }
              onPress={onPress}
            />
          ))}
        </RowGroup>
      </Section>
      {isAddingLearners && (
        <AddLearnersSheet onClose={() => setIsAddingLearners(false)} />
      )}
    </>
  );
}
