import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { createThemedStyles } from '../../store/ThemeContext';
import { ListRow, type ListRowProps } from './ListRow';

/** The whole row is the switch. Its track is drawn here, so that it follows the app's direction. */
export function SwitchRow(
  props: ListRowProps & { isChecked: boolean; onPress: () => void },
) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const track = (
    <View style={[styles.track, props.isChecked && styles.checkedTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return isLargeText ? (
    <ListRow {...props} role="switch">
      {track}
    </ListRow>
  ) : (
    <ListRow {...props} role="switch" trailing={track} />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 48,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radius.round,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.onFill,
  },
}));
