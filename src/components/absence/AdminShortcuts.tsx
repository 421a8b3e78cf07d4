import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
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
            <IconBox icon={icon} tone={tone} />
            <AppText variant="pill" align="center">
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
  shortcut: { alignItems: 'center', gap: spacing.xs },
});
