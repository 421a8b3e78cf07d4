import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { createThemedStyles } from '../../store/ThemeContext';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText
        variant={size > 48 ? 'title' : 'pill'}
        color="primary"
        align="center"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
    justifyContent: 'center',
  },
}));
