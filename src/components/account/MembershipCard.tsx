import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { joinDetails } from '../../i18n/formatText';
import { useMembership } from '../../store/AccountContext';
import { createThemedStyles } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

/** The membership on screen, at the top of the drawer. */
export function MembershipCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName, role, masjidName } = useMembership();
  return (
    <View style={styles.card}>
      <Avatar name={displayName} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onHero">
          {displayName}
        </AppText>
        <AppText variant="caption" color="onHeroMuted">
          {joinDetails(t(`common.roles.${role}`), masjidName)}
        </AppText>
      </View>
    </View>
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
