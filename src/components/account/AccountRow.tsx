import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../store/AccountContext';
import { Avatar } from '../common/Avatar';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';

export function AccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useAccount();
  return (
    <RowGroup>
      <ListRow
        title={displayName}
        subtitle={t('account.profile.title')}
        leading={<Avatar name={displayName} size={44} />}
        onPress={() => navigation.navigate('Profile')}
      />
      <ListRow
        title={t('join.title')}
        subtitle={t('account.profile.joinHint')}
        leading={<IconBox icon="link-variant" />}
        onPress={() => navigation.navigate('Join')}
      />
    </RowGroup>
  );
}
