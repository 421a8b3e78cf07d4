import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { markAppearances } from '../../constants/markStatuses';
import { joinDetails } from '../../i18n/formatText';
import type {
  AbsenceOverviewEntry,
  MarkStatus,
} from '../../services/generated';
import { useTheme } from '../../store/ThemeContext';
import { Icon } from '../common/Icon';
import { LearnerRow } from './LearnerRow';
import { getMarkColors } from './statusAppearances';

export function OverviewRow({
  entry,
  showsClassNames,
}: {
  entry: AbsenceOverviewEntry;
  showsClassNames: boolean;
}) {
  const { t } = useTranslation();
  const { absent, late, excused } = entry.counts;
  const subtitle = joinDetails(
    ...(showsClassNames ? entry.classNames : []),
    absent > 0
      ? t('absence.counts.absent', { count: absent })
      : t('absence.counts.none'),
    entry.consecutiveAbsenceCount > 1 &&
      t('absence.counts.consecutive', { total: entry.consecutiveAbsenceCount }),
    late > 0 && t('absence.counts.late', { total: late }),
    excused > 0 && t('absence.counts.excused', { total: excused }),
  );
  const marks = entry.recentStatuses
    .map(status => t(`register.statuses.${status}`))
    .join(t('common.listSeparator'));
  return (
    <LearnerRow
      learner={entry.learner}
      subtitle={subtitle}
      childrenLabel={marks && t('absence.overview.recentMarks', { marks })}
    >
      {entry.recentStatuses.length > 0 && (
        <MarkStrip statuses={entry.recentStatuses} />
      )}
    </LearnerRow>
  );
}

function MarkStrip({ statuses }: { statuses: MarkStatus[] }) {
  const { colors } = useTheme();
  return (
    <View style={styles.strip}>
      {statuses.map((status, index) => {
        const { background, color } = getMarkColors(status);
        return (
          <View
            key={index}
            style={[styles.mark, { backgroundColor: colors[background] }]}
          >
            <Icon name={markAppearances[status].icon} color={color} size={12} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 3, marginTop: 2 },
  mark: {
    width: 18,
    height: 18,
    flexShrink: 1,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
