import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone } from '../../constants/theme';
import type { QuizQuestionType } from '../../services/generated';
import { useTheme } from '../../store/ThemeContext';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface OptionState {
  type: QuizQuestionType;
  /** Present when the option is selected. */
  tone?: Tone;
}

interface OptionTileProps extends OptionState {
  text: string;
  note?: string;
  noteColor?: Tone;
  /** Without it the tile is read-only. */
  onPress?: () => void;
}

export function OptionTile({
  type,
  tone,
  text,
  note,
  noteColor = tone ?? 'neutral',
  onPress,
}: OptionTileProps) {
  const style = [useOptionBoxStyle(tone, !onPress), styles.padded];
  const content = (
    <>
      <OptionIndicator type={type} tone={tone} />
      <View style={styles.text}>
        <AppText>{text}</AppText>
        {!!note && (
          <AppText variant="label" color={noteColor}>
            {note}
          </AppText>
        )}
      </View>
    </>
  );
  return onPress ? (
    <PressableScale
      role={getOptionRole(type)}
      label={text}
      aria-checked={!!tone}
      onPress={onPress}
      style={style}
    >
      {content}
    </PressableScale>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

export function getOptionRole(type: QuizQuestionType) {
  return type === 'multi' ? 'checkbox' : 'radio';
}

const icons = {
  radio: {
    unchecked: 'circle-outline',
    checked: 'check-circle',
    wrong: 'close-circle',
  },
  checkbox: {
    unchecked: 'checkbox-blank-outline',
    checked: 'checkbox-marked',
    wrong: 'close-box',
  },
} satisfies Record<string, Record<string, IconName>>;

export function OptionIndicator({ type, tone }: OptionState) {
  const { unchecked, checked, wrong } = icons[getOptionRole(type)];
  return tone ? (
    <Icon name={tone === 'danger' ? wrong : checked} color={tone} size={24} />
  ) : (
    <Icon name={unchecked} color="borderStrong" size={24} />
  );
}

export function useOptionBoxStyle(
  tone: Tone | undefined,
  isReadOnly = false,
): ViewStyle {
  const { colors } = useTheme();
  return {
    minHeight: isReadOnly ? 44 : 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors[tone ?? (isReadOnly ? 'border' : 'borderStrong')],
    backgroundColor: tone ? colors[`${tone}Tint`] : colors.surface,
  };
}

const styles = StyleSheet.create({
  padded: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
