import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { markAppearances } from '../../constants/markStatuses';
import { useSessions } from '../../hooks/useSessions';
import { formatPercent } from '../../i18n/formatText';
import { computeDailyTotals } from '../../services/dailyTotals';
import { useDates } from '../../store/DatesContext';
import { AppText } from '../common/AppText';
import { StatTile } from '../common/StatTile';
import { HeroCard } from '../home/HeroCard';
import { Columns } from '../layout/Columns';
import { HeroProgress } from './HeroProgress';

const UNKNOWN_VALUE = '–';

/** Today's registers and attendance across the masjid. */
export function DailyOverview({
  learnerCount,
}: {
  learnerCount: number | undefined;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useDates();
  const sessions = useSessions().data;
  const totals = sessions && computeDailyTotals(sessions, today);
  const openRegisters = () => navigation.navigate('DailyRegisters');
  return (
    <>
      <HeroCard>
        {!!totals?.sessionCount && (
          <HeroProgress
            doneCount={totals.registerCount}
            totalCount={totals.sessionCount}
            label={t('office.registersReceived')}
          />
        )}
        {totals?.sessionCount === 0 && (
          <AppText color="onHeroMuted">{t('office.noRegistersDue')}</AppText>
        )}
      </HeroCard>
      <Columns>
        <StatTile
          icon="account-group-outline"
          label={t('member.groups.learners')}
          value={learnerCount ?? UNKNOWN_VALUE}
          onPress={() => navigation.navigate('Members')}
        />
        <StatTile
          {...markAppearances.present}
          label={t('office.hereToday')}
          value={formatPercent(totals?.attendanceRate)}
          onPress={openRegisters}
        />
        <StatTile
          {...markAppearances.absent}
          label={t('office.absent')}
          value={totals?.registerCount ? totals.counts.absent : UNKNOWN_VALUE}
          onPress={openRegisters}
        />
      </Columns>
    </>
  );
}
