import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MARK_STATUSES } from '../../constants/markStatuses';
import { type ColorName, spacing } from '../../constants/theme';
import { useDraft } from '../../hooks/useRegisterEditor';
import { formatLearnerName } from '../../i18n/formatText';
import type { MarkStatus, RegisterEntry } from '../../services/generated';
import type { RegisterKey } from '../../services/register/registerKey';
import { createThemedStyles } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { StatusButton } from './StatusButton';

/** `narrow` has no avatar. `stacked` puts the buttons under the name. */
export type RowLayout = 'regular' | 'narrow' | 'stacked';

interface RegisterRowProps {
  registerKey: RegisterKey;
  entry: RegisterEntry;
  layout: RowLayout;
  isFuture: boolean;
  onSelectStatus: (entry: RegisterEntry, status: MarkStatus) => void;
}

/** Subscribes to its own draft mark, so that a tap renders this row and not the list. */
export const RegisterRow = memo(function RegisterRow({
  registerKey,
  entry,
  layout,
  isFuture,
  onSelectStatus,
}: RegisterRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const draftStatus = useDraft(
    registerKey,
    marks => marks.get(entry.learnerId)?.status,
  );
  const selectedStatus = draftStatus ?? entry.status;
  const name = formatLearnerName(entry.displayName);
  const note = getNote(t, entry, selectedStatus);
  const isStacked = layout === 'stacked';

  return (
    <View
      role="radiogroup"
      aria-label={name}
      style={[styles.row, isStacked ? styles.stacked : styles.inline]}
    >
      {layout === 'regular' && <Avatar name={name} size={34} />}
      <View style={isStacked ? styles.stackedText : styles.inlineText}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {name}
        </AppText>
        {note && (
          <AppText variant="footnote" color={note.color}>
            {note.text}
          </AppText>
        )}
      </View>
      <View style={styles.buttons}>
        {MARK_STATUSES.map(status => (
          <StatusButton
            key={status}
            status={status}
            label={t(`register.markLabels.${status}`, { name })}
            isSelected={
              status === selectedStatus && !(isFuture && status === 'present')
            }
            isDisabled={isFuture}
            isWide={isStacked}
            onPress={() => onSelectStatus(entry, status)}
          />
        ))}
      </View>
    </View>
  );
});

function getNote(
  t: TFunction,
  entry: RegisterEntry,
  status: MarkStatus | null,
): { text: string; color: ColorName } | undefined {
  if (status === null) {
    return { text: t('register.notMarked'), color: 'warning' };
  }
  if (entry.reportStatus) {
    return {
      text: t(`register.reportStatuses.${entry.reportStatus}`),
      color: entry.reportStatus === 'approved' ? 'info' : 'textMuted',
    };
  }
  const count = entry.flaggedAbsenceCount;
  return count
    ? { text: t('register.recentAbsences', { count }), color: 'danger' }
    : undefined;
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 56,
    paddingEnd: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingVertical: spacing.xs,
    gap: spacing.sm,
  },
  stacked: { paddingStart: 10, paddingVertical: spacing.sm },
  inlineText: { flex: 1 },
  stackedText: { paddingHorizontal: spacing.xs },
  buttons: { flexDirection: 'row' },
}));
