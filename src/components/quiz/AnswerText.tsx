import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';

export function AnswerText({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
