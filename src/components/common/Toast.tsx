import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { useTheme } from '../../store/ThemeContext';
import { EntranceView } from '../animations/EntranceView';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ACTION_BAR_CLEARANCE = 92;

export interface ToastProps {
  message: string;
  tone: 'success' | 'danger';
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

export function Toast({ message, tone }: ToastProps) {
  const backgroundColor = useTheme().colors[tone];
  // Large text stacks the buttons of an action bar.
  const clearance = ACTION_BAR_CLEARANCE * (useIsLargeText() ? 2 : 1);
  const bottom =
    Math.max(useSafeAreaInsets().bottom, getKeyboardHeight()) + clearance;
  return (
    <EntranceView
      role="status"
      offsetY={24}
      style={[styles.toast, { bottom, backgroundColor }]}
    >
      <Icon
        name={tone === 'success' ? 'check-circle' : 'alert-circle'}
        color="onFill"
        size={20}
      />
      <AppText variant="bodyStrong" color="onFill">
        {message}
      </AppText>
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
});
