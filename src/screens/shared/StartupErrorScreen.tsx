import { useTranslation } from 'react-i18next';

import { MessagePage } from '../../components/layout/MessagePage';
import { RootView } from '../../components/layout/RootView';
import { SystemThemeProvider } from '../../store/ThemeContext';

export function StartupErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <SystemThemeProvider>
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
    </SystemThemeProvider>
  );
}
