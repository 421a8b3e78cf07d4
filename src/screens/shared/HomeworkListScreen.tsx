import { useTranslation } from 'react-i18next';

import { HomeworkList } from '../../components/homework/HomeworkList';
import { Screen } from '../../components/layout/Screen';

export function HomeworkListScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('homework.title')}>
      <HomeworkList />
    </Screen>
  );
}
