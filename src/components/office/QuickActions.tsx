import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ShortcutGrid } from '../common/ShortcutGrid';
import { Section } from '../layout/Section';

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('office.quickActions.title')}>
      <ShortcutGrid
        shortcuts={[
          {
            icon: 'account-plus-outline',
            tone: 'primary',
            label: t('member.add.one'),
            onPress: () => navigation.navigate('NewLearner'),
          },
          {
            icon: 'email-fast-outline',
            tone: 'success',
            label: t('office.quickActions.invite'),
            onPress: () => navigation.navigate('InviteEditor'),
          },
          {
            icon: 'bullhorn-outline',
            tone: 'warning',
            label: t('office.quickActions.notice'),
            onPress: () => navigation.navigate('NoticeEditor'),
          },
          {
            icon: 'tray-arrow-down',
            tone: 'info',
            label: t('office.links.Export.title'),
            onPress: () => navigation.navigate('Export'),
          },
        ]}
      />
    </Section>
  );
}
