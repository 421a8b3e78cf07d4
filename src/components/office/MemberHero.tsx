import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import type { MemberDetails } from '../../services/generated';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { HeroPanel } from '../common/HeroPanel';
import { Pill } from '../common/Pill';

export function MemberHero({ member }: { member: MemberDetails }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <HeroPanel isRow>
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
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
