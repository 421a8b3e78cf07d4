import { useTranslation } from 'react-i18next';

import { MessagePage } from '../../components/layout/MessagePage';
import { RootView } from '../../components/layout/RootView';

export function StartupErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <RootView>
      <MessagePage
        icon="alert-circle-outline"
        title={t('common.startup.title')}
        message={t('common.startup.message')}
        action={{
          label: t('common.tryAgain'),
          icon: 'refresh',
          onPress: onRetry,
        }}
      />
    </RootView>
  );
}
