import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { joinDetails } from '../../i18n/formatText';
import { useAccount, useMembership } from '../../store/AccountContext';
import { useSwitcher } from '../../store/SwitcherContext';
import { createThemedStyles } from '../../store/ThemeContext';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';

/** The membership on screen, at the top of the drawer. It opens the switcher if the user has others. */
export function MembershipCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { displayName, role, masjidName } = useMembership();
  const canSwitch = useAccount().memberships.length > 1;
  const { openSwitcher } = useSwitcher();
  const details = joinDetails(t(`common.roles.${role}`), masjidName);
  const content = (
    <>
      {!isLargeText && <Avatar name={displayName} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onHero">
          {displayName}
        </AppText>
        <AppText variant="caption" color="onHeroMuted">
          {details}
        </AppText>
      </View>
    </>
  );
  return canSwitch ? (
    <PressableScale
      label={[t('account.switcher.title'), displayName, details].join(', ')}
      onPress={openSwitcher}
      style={styles.card}
    >
      {content}
      <Icon name="unfold-more-horizontal" color="onHero" />
    </PressableScale>
  ) : (
    <View style={styles.card}>{content}</View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.heroShade,
  },
  text: { flex: 1 },
}));
