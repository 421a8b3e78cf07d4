import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { Section } from '../layout/Section';

const actions = [
  {
    screen: 'NewLearner',
    icon: 'account-plus-outline',
    tone: 'primary',
    labelKey: 'member.add.one',
  },
  {
    screen: 'InviteEditor',
    icon: 'email-fast-outline',
    tone: 'success',
    labelKey: 'office.quickActions.invite',
  },
  {
    screen: 'NoticeEditor',
    icon: 'bullhorn-outline',
    tone: 'warning',
    labelKey: 'office.quickActions.notice',
  },
  {
    screen: 'Export',
    icon: 'tray-arrow-down',
    tone: 'info',
    labelKey: 'office.links.Export.title',
  },
] as const;

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const width = useIsLargeText() ? '50%' : '25%';
  return (
    <Section title={t('office.quickActions.title')}>
      <Card style={styles.grid}>
        {actions.map(({ screen, icon, tone, labelKey }) => (
          <PressableScale
            key={screen}
            label={t(labelKey)}
            onPress={() => navigation.navigate(screen)}
            style={[styles.action, { width }]}
          >
            <IconBox icon={icon} tone={tone} />
            <AppText variant="pill" align="center">
              {t(labelKey)}
            </AppText>
          </PressableScale>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingHorizontal: spacing.xs,
  },
  action: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
