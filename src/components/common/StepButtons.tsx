import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

interface StepButtonsProps {
  back: Pick<ButtonProps, 'label' | 'onPress'> | false;
  forward: ButtonProps;
}

/** One row at any text size, which leaves room for the keyboard: under large text `back` is an icon. */
export function StepButtons({ back, forward }: StepButtonsProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {back &&
        (isLargeText ? (
          <IconButton
            {...back}
            icon="chevron-left"
            color="primary"
            background="primaryTint"
          />
        ) : (
          <Button {...back} variant="secondary" style={styles.button} />
        ))}
      <Button {...forward} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { flex: 1 },
});
