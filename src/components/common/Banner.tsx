import { Pressable, StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useLayout';
import { useTheme } from '../../store/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton, type TextButtonProps } from './TextButton';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Makes the whole banner a button. Use this or `action`. */
  onPress?: () => void;
  action?: TextButtonProps;
  /** Rounds the corners, for a banner among cards. */
  isInset?: boolean;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  onPress,
  action,
  isInset,
}: BannerProps) {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  const isLargeText = useIsLargeText();
  const style = [styles.banner, isInset && styles.inset, { backgroundColor }];
  const label = [title, message].filter(Boolean).join(', ');
  // An inset banner that is no error is part of the page, and is read in its turn.
  useAnnouncement(tone === 'danger' || !isInset ? label : undefined);
  const content = (
    <>
      {!isLargeText && <Icon name={icon} color={tone} />}
      <View style={styles.text}>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        )}
        {action && isLargeText && (
          <TextButton {...action} color={tone} style={styles.stackedAction} />
        )}
      </View>
      {action && !isLargeText && <TextButton {...action} color={tone} />}
    </>
  );
  if (!onPress) {
    return (
      <View role="alert" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {content}
      <Icon name="chevron-right" color={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  inset: { borderRadius: radius.control },
  pressed: { opacity: 0.7 },
  text: { flex: 1 },
  stackedAction: { alignSelf: 'flex-start' },
});
