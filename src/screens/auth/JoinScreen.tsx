import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IntroCard } from '../../components/account/IntroCard';
import { RowGroup } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { IconBox } from '../../components/common/IconBox';
import { ListRow } from '../../components/common/ListRow';
import { TextField } from '../../components/common/TextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../store/ServicesContext';
import type { ScreenProps } from '../../types/navigation';
import { parsePastedCode } from '../../utils/linkCodes';

export function JoinScreen({ navigation }: ScreenProps<'Join'>) {
  const { t } = useTranslation();
  const { links, apiBaseUrl } = usePlatform();
  const { runAction } = useAction();
  const [input, setInput] = useState({ text: '', isInvalid: false });

  function openLink() {
    const code = parsePastedCode(input.text);
    if (code) {
      navigation.navigate('AppLink', { code });
    } else {
      setInput({ ...input, isInvalid: true });
    }
  }

  return (
    <Screen
      title={t('join.title')}
      actionBar={<SubmitButton label={t('common.next')} onPress={openLink} />}
    >
      <ScrollBody>
        <IntroCard
          icon="link-variant"
          title={t('join.paste.heading')}
          message={t('join.paste.message')}
        />
        <TextField
          label={t('join.paste.label')}
          value={input.text}
          error={input.isInvalid ? t('join.paste.invalid') : undefined}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={text => setInput({ text, isInvalid: false })}
          onSubmitEditing={openLink}
        />
        <Section title={t('join.registration.title')}>
          <RowGroup>
            <ListRow
              title={t('join.registration.message')}
              leading={<IconBox icon="mosque-outline" tone="success" />}
              trailing={<Icon name="open-in-new" color="textMuted" />}
              onPress={() =>
                runAction({ sendRequest: () => links.openUrl(apiBaseUrl) })
              }
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
