import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface StatTileProps {
  icon: IconName;
  tone?: Tone;
  value: string | number;
  label: string;
  onPress?: () => void;
}

/** One figure in a card. Put two or three in `Columns`. */
export function StatTile({
  icon,
  tone = 'primary',
  value,
  label,
  onPress,
}: StatTileProps) {
  const card = (
    <Card accessible={!onPress} style={styles.tile}>
      <View style={styles.icon}>
        <Icon name={icon} color={tone} />
      </View>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Card>
  );
  return onPress ? (
    <PressableScale
      label={`${label}, ${value}`}
      onPress={onPress}
      style={styles.target}
    >
      {card}
    </PressableScale>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  tile: { flexGrow: 1, padding: spacing.md, gap: 2 },
  icon: { alignSelf: 'flex-start' },
});
