import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { createThemedStyles } from '../../store/ThemeContext';
import { EntranceView } from '../animations/EntranceView';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { ModalLayer } from './ModalLayer';

export interface Confirmation {
  icon: IconName;
  title: string;
  /** For a destructive action, it names what will be lost. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  isDestructive,
  onAnswer,
}: Confirmation & { onAnswer: (isConfirmed: boolean) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <ModalLayer label={title} position="center" onClose={() => onAnswer(false)}>
      <EntranceView
        offsetY={12}
        style={[styles.dialog, isLargeText && styles.wideDialog]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          {!isLargeText && (
            <IconBox icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
          )}
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        </ScrollView>
      </EntranceView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    flexShrink: 1,
    margin: spacing.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  wideDialog: { marginHorizontal: spacing.sm },
  content: { padding: spacing.xl, gap: spacing.md },
  message: { marginBottom: spacing.xs },
}));
