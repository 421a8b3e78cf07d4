import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import type { EnrolledLearner } from '../../services/generated';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { TextButton } from '../common/TextButton';
import { Columns } from '../layout/Columns';

interface LearnersHeaderProps {
  learners: EnrolledLearner[];
  canSelect: boolean;
  selectedIds: string[] | undefined;
  onSelect: (selectedIds: string[] | undefined) => void;
}

/** The number of learners, with the buttons that start, fill and cancel a selection. */
export function LearnersHeader({
  learners,
  canSelect,
  selectedIds,
  onSelect,
}: LearnersHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {selectedIds
          ? t('member.tab.selected', { total: selectedIds.length })
          : t('common.learnerCount', { count: learners.length })}
      </AppText>
      {canSelect && !selectedIds && (
        <TextButton
          label={t('member.tab.select')}
          onPress={() => onSelect([])}
        />
      )}
      {selectedIds && (
        <>
          <TextButton
            label={t('member.tab.selectAll')}
            onPress={() => onSelect(learners.map(({ id }) => id))}
          />
          <TextButton
            label={t('common.cancel')}
            onPress={() => onSelect(undefined)}
          />
        </>
      )}
    </View>
  );
}

interface SelectionActionsProps {
  classId: string;
  learners: EnrolledLearner[];
  onChoose: () => void;
}

export function SelectionActions({
  classId,
  learners,
  onChoose,
}: SelectionActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = learners.length === 0;

  function openEditor(action: 'move' | 'end') {
    onChoose();
    navigation.navigate('EnrolmentEditor', {
      action,
      learners,
      fromClassId: classId,
    });
  }

  return (
    <Columns>
      <Button
        variant="dangerSecondary"
        label={t('member.enrolment.end.action')}
        isDisabled={isDisabled}
        onPress={() => openEditor('end')}
      />
      <Button
        label={t('member.enrolment.move.action')}
        isDisabled={isDisabled}
        onPress={() => openEditor('move')}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    marginBottom: -spacing.md,
  },
  title: { flexGrow: 1 },
});
