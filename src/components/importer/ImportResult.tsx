import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '../../services/generated';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { StatTile } from '../common/StatTile';
import { TextButton } from '../common/TextButton';
import { Columns } from '../layout/Columns';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';

interface ImportResultProps {
  summary: ImportSummary;
  onRestart: () => void;
}

export function ImportResult({ summary, onRestart }: ImportResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('importer.title')}
      actionBar={
        <Button
          label={t('importer.result.openClasses')}
          icon="school-outline"
          onPress={() =>
            navigation.dispatch(
              StackActions.popTo('Main', { screen: 'Classes' }),
            )
          }
        />
      }
    >
      <ScrollBody>
        <EmptyState
          icon="check-bold"
          tone="success"
          title={t('importer.result.title')}
          message={t(
            summary.newClassCount > 0
              ? 'importer.result.assignTeachers'
              : 'importer.result.message',
          )}
        >
          <TextButton
            icon="plus"
            label={t('importer.result.restart')}
            onPress={onRestart}
          />
        </EmptyState>
        <Columns>
          <StatTile
            icon="account-plus-outline"
            tone="success"
            value={summary.newLearnerCount}
            label={t('importer.result.learners')}
          />
          <StatTile
            icon="clipboard-check-outline"
            tone="info"
            value={summary.newEnrolmentCount}
            label={t('importer.result.enrolments')}
          />
          <StatTile
            icon="school-outline"
            value={summary.newClassCount}
            label={t('importer.result.classes')}
          />
        </Columns>
      </ScrollBody>
    </Screen>
  );
}
