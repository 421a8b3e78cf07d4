import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import type { MemberDetails } from '../../services/generated';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { HeroBackground } from '../common/HeroBackground';
import { Pill } from '../common/Pill';

export function MemberHero({ member }: { member: MemberDetails }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.hero}>
      <HeroBackground />
      {!isLargeText && <Avatar name={member.displayName} size={64} />}
      <View style={styles.text}>
        <AppText variant="title" color="onHero" role="heading">
          {member.displayName}
        </AppText>
        <View style={styles.pills}>
          <Pill tone="onHero" label={t(`common.roles.${member.role}`)} />
          {member.status === 'invited' && (
            <Pill
              tone="onHero"
              icon="email-outline"
              label={t('member.invited')}
            />
          )}
          {member.status === 'removed' && (
            <Pill
              tone="onHero"
              icon="account-off-outline"
              label={t('member.removed')}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
  },
  text: { flex: 1, gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
