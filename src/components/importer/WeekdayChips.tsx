import { View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { useDates } from '../../store/DatesContext';
import { createThemedStyles } from '../../store/ThemeContext';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from '../common/AppText';
import { FieldFrame } from '../common/FieldFrame';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface WeekdayChipsProps {
  label: string;
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChips({ label, value, onChange }: WeekdayChipsProps) {
  const dates = useDates();
  const styles = useStyles();
  return (
    <FieldFrame label={label}>
      <View style={styles.chips}>
        {ISO_WEEKDAYS.map(weekday => {
          const isChecked = value.includes(weekday);
          const others = value.filter(other => other !== weekday);
          const name = dates.formatWeekdays([weekday]);
          return (
            <PressableScale
              key={weekday}
              role="checkbox"
              label={name}
              aria-checked={isChecked}
              onPress={() =>
                onChange(isChecked ? others : [...others, weekday])
              }
              style={[styles.chip, isChecked && styles.checkedChip]}
            >
              <AppText
                variant="label"
                align="center"
                color={isChecked ? 'onFill' : 'text'}
              >
                {name}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minWidth: '22%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  checkedChip: { backgroundColor: colors.primary },
}));
