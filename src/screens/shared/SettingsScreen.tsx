import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRow } from '../../components/account/AccountRow';
import { DeleteAccountButton } from '../../components/account/DeleteAccountButton';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { IconBox } from '../../components/common/IconBox';
import { ListRow } from '../../components/common/ListRow';
import { OptionSheet } from '../../components/common/OptionSheet';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { NotificationSettings } from '../../components/notification/NotificationSettings';
import { AppLockRow } from '../../components/settings/AppLockRow';
import {
  LanguageSheet,
  useLanguageName,
} from '../../components/settings/LanguageSheet';
import { useConfirmedSignOut } from '../../hooks/useAuthentication';
import { useObservable } from '../../hooks/useObservable';
import { APPEARANCES } from '../../services/startServices';
import { useServices } from '../../store/ServicesContext';
import type { ScreenProps } from '../../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const services = useServices();
  const languageName = useLanguageName();
  const appearance = useObservable(services.appearance);
  const signOut = useConfirmedSignOut();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <AccountRow />
        <RowGroup>
          <ListRow
            title={t('settings.language')}
            subtitle={languageName}
            leading={<IconBox icon="translate" />}
            onPress={() => setOpenSheet('language')}
          />
          <ListRow
            title={t('settings.appearance')}
            subtitle={t(`settings.appearances.${appearance}`)}
            leading={<IconBox icon="theme-light-dark" />}
            onPress={() => setOpenSheet('appearance')}
          />
        </RowGroup>
        <NotificationSettings />
        <RowGroup>
          <AppLockRow />
          <ListRow
            title={t('settings.about.title')}
            subtitle={t('settings.about.summary')}
            leading={<IconBox icon="information-outline" tone="info" />}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        <Button
          variant="secondary"
          icon="logout"
          label={t('account.signOut.action')}
          onPress={() => void signOut()}
        />
        <DeleteAccountButton />
      </ScrollBody>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onSelect={value => void services.appearance.save(value)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
