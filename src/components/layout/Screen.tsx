import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
} from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../store/ThemeContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const HasActionBarContext = createContext(false);

interface ScreenBodyProps {
  /** The main action, fixed above the keyboard and the safe area. */
  actionBar?: ReactNode;
}

export interface ScreenLayoutProps extends ScreenHeaderProps, ScreenBodyProps {
  background?: 'background' | 'surface';
}

export function Screen({
  background = 'background',
  actionBar,
  children,
  ...headerProps
}: PropsWithChildren<ScreenLayoutProps>) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[background];
  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor }]}
    >
      <ScreenHeader {...headerProps} />
      <ScreenBody actionBar={actionBar}>{children}</ScreenBody>
    </KeyboardAvoidingView>
  );
}

/** Content over an action bar. A tab that has its own action uses it inside a `Screen`. */
export function ScreenBody({
  actionBar,
  children,
}: PropsWithChildren<ScreenBodyProps>) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <HasActionBarContext value={!!actionBar}>
      <View style={styles.fill}>{children}</View>
      {actionBar && (
        <View style={[styles.actionBar, { paddingBottom }]}>{actionBar}</View>
      )}
    </HasActionBarContext>
  );
}

/** Returns the `contentContainerStyle` of scrolling content: the gutter, and room for the home bar. */
export function useScrollContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const bottomInset = use(HasActionBarContext) ? 0 : bottom;
  return {
    flexGrow: 1,
    padding: spacing.lg,
    paddingBottom: spacing.lg + bottomInset,
  };
}

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  actionBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
