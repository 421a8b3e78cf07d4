import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ImportRow, ImportRowDecision } from '../../services/generated';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { formatPosition, joinCells } from './importText';
import { OptionRow } from './OptionRow';

const tonesByOutcome = {
  added: 'success',
  merged: 'info',
  existing: 'info',
  skipped: 'neutral',
  undecided: 'warning',
} as const;

/** An option's value is an outcome, or the id of the learner to merge with. */
function listOptions({ candidates = [] }: ImportRow, t: TFunction) {
  return [
    ...candidates.map(
      ({ learnerId, position, classNames, guardianContact }) => ({
        value: learnerId,
        label: t('importer.review.options.merge'),
        description: joinCells([
          position
            ? formatPosition(position)
            : t('importer.review.sections.existing'),
          ...classNames,
          guardianContact,
        ]),
      }),
    ),
    { value: 'added', label: t('importer.review.options.add') },
    { value: 'skipped', label: t('importer.review.options.skip') },
  ];
}

const decisionsByOutcome: Partial<Record<string, ImportRowDecision>> = {
  added: { action: 'add' },
  skipped: { action: 'skip' },
};

interface ReviewRowProps {
  row: ImportRow;
  onDecide: (decision: ImportRowDecision) => void;
}

export function ReviewRow({ row, onDecide }: ReviewRowProps) {
  const { t } = useTranslation();
  const position = formatPosition(row.position);
  const rowProps = {
    title: row.name || position,
    subtitle: joinCells([
      row.name && position,
      ...row.classNames,
      row.guardianContact,
    ]),
    pill: {
      label: t(`importer.outcomes.${row.outcome}`),
      tone: tonesByOutcome[row.outcome],
    },
  };
  return (
    <>
      {row.name ? (
        <OptionRow
          {...rowProps}
          options={listOptions(row, t)}
          value={row.matchId ?? row.outcome}
          onSelect={value =>
            onDecide(
              decisionsByOutcome[value] ?? {
                action: 'merge',
                learnerId: value,
              },
            )
          }
        />
      ) : (
        <ListRow {...rowProps} />
      )}
      {row.problems?.map(problem => (
        <View key={problem} style={styles.problem}>
          <Icon name="alert-outline" color="warning" size={16} />
          <AppText variant="caption" color="warning">
            {t(`importer.problems.${problem}`)}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
