import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { createThemedStyles } from '../../store/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Pill, type PillProps } from './Pill';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An `IconBox` or `Avatar`. Large text takes its space. */
  leading?: ReactNode;
  pill?: PillProps;
  /** Defaults to a chevron in a pressable row with no pill. It must not be pressable itself. */
  trailing?: ReactNode;
  /** A button at the end of the row, outside its pressable area. */
  action?: ReactNode;
  /** Content under the subtitle. */
  children?: ReactNode;
  /** The spoken form of `children`, which a pressable row's label would otherwise hide. */
  childrenLabel?: string;
  isDisabled?: boolean;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  pill,
  trailing,
  action,
  children,
  childrenLabel,
  isDisabled,
  onPress,
  role = 'button',
  isChecked,
}: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasChevron = onPress && role === 'button' && !pill && !action;
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
        {pill && isLargeText && <Pill {...pill} style={styles.stackedPill} />}
      </View>
      {pill && !isLargeText && <Pill {...pill} style={styles.inlinePill} />}
      {trailing ??
        (hasChevron && <Icon name="chevron-right" color="textMuted" />)}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Pressable
          role={role}
          aria-label={[title, subtitle, pill?.label, childrenLabel]
            .filter(Boolean)
            .join(', ')}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={onPress}
          style={({ pressed }) => [
            styles.row,
            pressed && styles.pressed,
            isDisabled && styles.disabled,
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.5 },
  text: { flex: 1, gap: 2 },
  inlinePill: { maxWidth: '45%' },
  stackedPill: { alignSelf: 'flex-start', marginTop: spacing.xs },
  action: { paddingEnd: spacing.lg },
}));
