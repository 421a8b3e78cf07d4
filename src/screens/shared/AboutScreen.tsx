import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { RowGroup } from '../../components/common/Card';
import { HeroPanel } from '../../components/common/HeroPanel';
import type { IconName } from '../../components/common/Icon';
import { IconBox } from '../../components/common/IconBox';
import { ListRow } from '../../components/common/ListRow';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { VerseSources } from '../../components/verse/VerseSources';
import { useDailyVerse } from '../../hooks/useDailyVerse';
import { usePlatform } from '../../store/ServicesContext';

const privacyStatements = [
  { name: 'access', icon: 'eye-outline' },
  { name: 'storage', icon: 'shield-check-outline' },
  { name: 'tracking', icon: 'map-marker-off-outline' },
  { name: 'notifications', icon: 'bell-outline' },
  { name: 'deletion', icon: 'account-remove-outline' },
] as const satisfies { name: string; icon: IconName }[];

export function AboutScreen() {
  const { t } = useTranslation();
  const version = usePlatform().device.getAppVersion();
  const verse = useDailyVerse().data;
  return (
    <Screen title={t('settings.about.title')}>
      <ScrollBody>
        <HeroPanel isRow>
          <View>
            <Logo height={56} />
          </View>
          <View style={styles.heroText}>
            <AppText variant="title" color="onHero">
              {t('common.appName')}
            </AppText>
            <AppText variant="caption" color="onHeroMuted">
              {t('settings.about.version', { version })}
            </AppText>
          </View>
        </HeroPanel>
        <RowGroup>
          <ListRow
            leading={<IconBox icon="hand-heart-outline" tone="success" />}
            title={t('settings.about.statements.free.title')}
            subtitle={t('settings.about.statements.free.text')}
          />
        </RowGroup>
        <Section title={t('settings.about.privacy')}>
          <RowGroup>
            {privacyStatements.map(({ name, icon }) => (
              <ListRow
                key={name}
                leading={<IconBox icon={icon} />}
                title={t(`settings.about.statements.${name}.title`)}
                subtitle={t(`settings.about.statements.${name}.text`)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('settings.about.credits')}>
          {verse?.arabic && <VerseSources verse={verse} />}
          <RowGroup>
            <ListRow
              title={t('settings.about.statements.design.title')}
              subtitle={t('settings.about.statements.design.text')}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ heroText: { flex: 1 } });
