import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatStaffName, joinDetails } from '../../i18n/formatText';
import type { NoticeSummary } from '../../services/generated';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import { createThemedStyles } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SplitRow } from '../layout/SplitRow';
import { AudiencePill } from './AudiencePill';

export function NoticeCard({ notice }: { notice: NoticeSummary }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { masjidName } = useMembership();
  const postedAt = useDates().formatInstant(notice.postedAt);
  const authorName = formatStaffName(notice.authorName);
  return (
    <Pressable
      role="button"
      aria-label={`${notice.title}, ${joinDetails(notice.className ?? masjidName, authorName, postedAt)}`}
      onPress={() =>
        navigation.navigate('NoticeDetail', { noticeId: notice.id })
      }
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <SplitRow>
        <AudiencePill className={notice.className} />
        <AppText variant="caption" color="textMuted">
          {postedAt}
        </AppText>
      </SplitRow>
      <View style={styles.text}>
        <AppText variant="heading">{notice.title}</AppText>
        {!!notice.excerpt && (
          <AppText color="textMuted" numberOfLines={2}>
            {notice.excerpt.replace(/\s+/g, ' ')}
          </AppText>
        )}
      </View>
      <View style={styles.footer}>
        <AppText variant="label" color="textMuted">
          {authorName}
        </AppText>
        <Icon name="chevron-right" color="textMuted" />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: spacing.lg, gap: spacing.sm },
  pressed: { backgroundColor: colors.surfaceMuted },
  text: { gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
