import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPercent } from '../../i18n/formatText';
import { computeAttendanceRate } from '../../services/attendance';
import type { StatusCounts } from '../../services/generated';
import { AppText } from '../common/AppText';
import { Card, RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { SplitRow } from '../layout/SplitRow';

interface AttendanceCardProps {
  label: string;
  counts: StatusCounts;
  flagLabel?: string;
}

/** The attendance rate of `counts`, over a chart or totals. */
export function AttendanceCard({
  label,
  counts,
  flagLabel,
  children,
}: PropsWithChildren<AttendanceCardProps>) {
  const { t } = useTranslation();
  const rate = computeAttendanceRate(counts);
  if (rate === undefined) {
    return (
      <RowGroup>
        <ListRow
          title={label}
          subtitle={t('absence.noAttendance')}
          leading={<IconBox icon="chart-box-outline" />}
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <SplitRow>
        <View accessible style={styles.rate}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText variant="display">{formatPercent(rate)}</AppText>
        </View>
        {!!flagLabel && <Pill icon="flag" tone="danger" label={flagLabel} />}
      </SplitRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  rate: { flexShrink: 1 },
});
