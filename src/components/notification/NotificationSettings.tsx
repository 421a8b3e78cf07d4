import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useNotificationSettings } from '../../hooks/useNotificationSettings';
import { vNotificationCategory } from '../../services/generated/valibot.gen';
import { usePlatform } from '../../store/ServicesContext';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { Section } from '../layout/Section';

export function NotificationSettings() {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const settings = useNotificationSettings();

  if (!settings.isAvailable) {
    return (
      <RowGroup>
        <ListRow
          title={t('notification.unavailable.title')}
          subtitle={t('notification.unavailable.message')}
          leading={<IconBox icon="bell-off-outline" tone="neutral" />}
        />
      </RowGroup>
    );
  }
  return (
    <Section title={t('notification.title')}>
      {settings.isPermissionDenied && (
        <Banner
          isInset
          tone="warning"
          icon="bell-off-outline"
          title={t('notification.permissionDenied.title')}
          message={t('notification.permissionDenied.message')}
          onPress={() => void links.openSettings()}
        />
      )}
      {settings.failure && (
        <Banner
          isInset
          tone="warning"
          icon="bell-alert-outline"
          title={t(`notification.failures.${settings.failure}.title`)}
          message={t(`notification.failures.${settings.failure}.message`)}
          action={{
            label: t('common.tryAgain'),
            onPress: settings.retryRegistration,
          }}
        />
      )}
      <RowGroup>
        {vNotificationCategory.options.map(category => (
          <SwitchRow
            key={category}
            title={t(`notification.categories.${category}`)}
            isChecked={settings.categories.includes(category)}
            onPress={() => void settings.toggleCategory(category)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted" style={styles.note}>
        {t('notification.quietHours')}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
