import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { Columns } from '../layout/Columns';

const shortcuts = [
  {
    screen: 'DailyRegisters',
    icon: 'clipboard-check-outline',
    tone: 'success',
    labelKey: 'absence.daily.title',
  },
  {
    screen: 'AbsenceReports',
    icon: 'text-box-check-outline',
    tone: 'info',
    labelKey: 'absence.reports.shortTitle',
  },
  {
    screen: 'Cancellations',
    icon: 'calendar-remove-outline',
    tone: 'warning',
    labelKey: 'calendar.cancellations.title',
  },
] as const;

export function AdminShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <Columns>
        {shortcuts.map(({ screen, icon, tone, labelKey }) => (
          <PressableScale
            key={screen}
            label={t(labelKey)}
            onPress={() => navigation.navigate(screen)}
            style={styles.shortcut}
          >
            {!isLargeText && <IconBox icon={icon} tone={tone} />}
            <AppText
              variant="pill"
              color={isLargeText ? 'primary' : 'text'}
              align="center"
            >
              {t(labelKey)}
            </AppText>
          </PressableScale>
        ))}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  shortcut: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
