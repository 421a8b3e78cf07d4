import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useLayout';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import { getGivenName } from '../../utils/text';
import { AppText } from '../common/AppText';
import { HeroPanel } from '../common/HeroPanel';

/** The date and greeting at the top of Home, over what matters most to the role. */
export function HeroCard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const dates = useDates();
  const isLargeText = useIsLargeText();
  const name = getGivenName(useMembership().displayName);
  return (
    <HeroPanel>
      <View>
        <AppText variant="caption" color="onHeroMuted">
          {dates.formatLongDate(dates.today)}
        </AppText>
        <AppText variant={isLargeText ? 'bodyStrong' : 'title'} color="onHero">
          {t('home.greeting', { name })}
        </AppText>
      </View>
      {children}
    </HeroPanel>
  );
}
