import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface PeriodStepperProps {
  title: string;
  unit: 'day' | 'month';
  onPrevious: () => void;
  onNext: () => void;
}

export function PeriodStepper({
  title,
  unit,
  onPrevious,
  onNext,
}: PeriodStepperProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t(`calendar.previous.${unit}`)}
        onPress={onPrevious}
      />
      <AppText
        variant="heading"
        align="center"
        role="heading"
        accessibilityLiveRegion="polite"
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t(`calendar.next.${unit}`)}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
