import { type PropsWithChildren, type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../store/ThemeContext';
import { AppText } from './AppText';
import { useFieldScrolling } from './useFieldScrolling';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** A form's ref for a control that cannot take the focus. Focusing it scrolls to the field. */
  focusRef?: Ref<{ focus: () => void }>;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  focusRef,
  isFocused,
  children,
}: PropsWithChildren<FieldFrameProps & { isFocused?: boolean }>) {
  const styles = useStyles();
  const { fieldRef, scrollToField } = useFieldScrolling(isFocused, error);
  useImperativeHandle(focusRef, () => ({ focus: scrollToField }));
  useAnnouncement(error);
  const note = error ?? hint;
  return (
    <View ref={fieldRef} collapsable={false} style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      {!!note && (
        <AppText
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

/** The outlined box of a text or picker field. */
export function FieldBox({
  isFocused,
  isInvalid,
  children,
}: PropsWithChildren<{ isFocused?: boolean; isInvalid: boolean }>) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 14,
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
}));
