import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { NoticeList } from '../../components/notice/NoticeList';

export function NoticesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('notice.title')}>
      <NoticeList />
    </Screen>
  );
}
