import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MARK_STATUSES, markAppearances } from '../../constants/markStatuses';
import { radius, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import type { StatusCounts } from '../../services/generated';
import { useTheme } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** The four totals, which are also the legend of the status icons. */
export function StatusCountTiles({ counts }: { counts: StatusCounts }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.tiles, isLargeText && styles.wrapped]}>
      {MARK_STATUSES.map(status => {
        const { icon, tone } = markAppearances[status];
        const label = t(`register.statuses.${status}`);
        return (
          <View
            key={status}
            accessible
            role="img"
            aria-label={t('register.countLabel', {
              status: label,
              total: counts[status],
            })}
            style={[
              styles.tile,
              isLargeText && styles.wrappedTile,
              { backgroundColor: colors[`${tone}Tint`] },
            ]}
          >
            <View style={styles.count}>
              <Icon name={icon} color={tone} size={16} />
              <AppText variant="heading" color={tone}>
                {counts[status]}
              </AppText>
            </View>
            <AppText variant="pill" color={tone} align="center">
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  wrapped: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  wrappedTile: { flexBasis: 'auto', minWidth: '35%', maxWidth: '100%' },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
