import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from './AppText';
import { Card, RowGroup } from './Card';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { ListRow } from './ListRow';

interface Shortcut {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress: () => void;
}

/** A row of labelled icons, or a list under large text. */
export function ShortcutGrid({ shortcuts }: { shortcuts: Shortcut[] }) {
  if (useIsLargeText()) {
    return (
      <RowGroup>
        {shortcuts.map(({ label, onPress }) => (
          <ListRow key={label} title={label} onPress={onPress} />
        ))}
      </RowGroup>
    );
  }
  return (
    <Card style={styles.grid}>
      {shortcuts.map(({ icon, tone, label, onPress }) => (
        <PressableScale
          key={label}
          label={label}
          onPress={onPress}
          style={styles.shortcut}
        >
          <IconBox icon={icon} tone={tone} />
          <AppText variant="pill" align="center">
            {label}
          </AppText>
        </PressableScale>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.xs },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
