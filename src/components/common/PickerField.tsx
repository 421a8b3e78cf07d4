import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { FieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

interface PickerFieldProps extends FieldFrameProps {
  text: string;
  isPlaceholder: boolean;
  icon: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  text,
  isPlaceholder,
  icon,
  onPress,
  ...frameProps
}: PickerFieldProps) {
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={`${frameProps.label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        {({ pressed }) => (
          <FieldBox isFocused={pressed} isInvalid={!!frameProps.error}>
            <AppText
              color={isPlaceholder ? 'textMuted' : 'text'}
              style={styles.text}
            >
              {text}
            </AppText>
            <View style={styles.icon}>
              <Icon name={icon} color="textMuted" />
            </View>
          </FieldBox>
        )}
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
  icon: { paddingEnd: spacing.sm },
});
