import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatLearnerName, joinDetails } from '../../i18n/formatText';
import type { MarkConflict } from '../../services/register/MarkConflicts';
import { useDates } from '../../store/DatesContext';
import { useRegisterSync } from '../../store/RegisterSyncContext';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { Columns } from '../layout/Columns';

export function MarkConflictCard({ conflict }: { conflict: MarkConflict }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { conflicts } = useRegisterSync();
  const { classId, date, sentStatus, storedStatus } = conflict;
  const name = formatLearnerName(conflict.displayName);
  const sent = t(`register.statuses.${sentStatus}`);
  return (
    <Card>
      <CardHeader
        title={name}
        subtitle={joinDetails(conflict.className, dates.formatDay(date))}
        leading={<Avatar name={name} size={44} />}
      />
      <AppText>
        {storedStatus
          ? t('register.queue.superseded', {
              sent,
              stored: t(`register.statuses.${storedStatus}`),
            })
          : t('register.queue.skipped', { sent })}
      </AppText>
      <Columns>
        <Button
          isCompact
          variant="secondary"
          label={t('register.queue.dismiss')}
          onPress={() => conflicts.dismissConflict(conflict.id)}
        />
        <Button
          isCompact
          label={t('register.queue.open')}
          onPress={() => navigation.navigate('Register', { classId, date })}
        />
      </Columns>
    </Card>
  );
}
