import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../common/TextButton';

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TextButton
      label={t('account.deletion.action')}
      color="danger"
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
