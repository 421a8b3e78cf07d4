import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, MIN_TARGET_SIZE, radius } from '../../constants/theme';
import type { Recitation } from '../../hooks/useRecitation';
import { useTheme } from '../../store/ThemeContext';
import { PressableScale } from '../animations/PressableScale';
import { Icon } from '../common/Icon';

interface PlayButtonProps {
  recitation: Recitation;
  color: ColorName;
  background: ColorName;
  size?: number;
}

export function PlayButton({
  recitation: { status, isDisabled, togglePlayback },
  color,
  background,
  size = MIN_TARGET_SIZE,
}: PlayButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLoading = status === 'loading';
  const isActive = isLoading || status === 'playing';
  return (
    <PressableScale
      label={t(isActive ? 'verse.pause' : 'verse.play')}
      disabled={isDisabled}
      aria-busy={isLoading}
      onPress={togglePlayback}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={isActive ? 'pause' : 'play'} color={color} size={26} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.45 },
});
