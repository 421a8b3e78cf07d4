import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ShortcutGrid } from '../common/ShortcutGrid';

export function AdminShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ShortcutGrid
      shortcuts={[
        {
          icon: 'clipboard-check-outline',
          tone: 'success',
          label: t('absence.daily.title'),
          onPress: () => navigation.navigate('DailyRegisters'),
        },
        {
          icon: 'text-box-check-outline',
          tone: 'info',
          label: t('absence.reports.shortTitle'),
          onPress: () => navigation.navigate('AbsenceReports'),
        },
        {
          icon: 'calendar-remove-outline',
          tone: 'warning',
          label: t('calendar.cancellations.title'),
          onPress: () => navigation.navigate('Cancellations'),
        },
      ]}
    />
  );
}
