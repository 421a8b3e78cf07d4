import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useDates } from '../../store/DatesContext';
import { IconNote } from '../common/IconNote';

/** Says how old the roster is when offline. It sits under the list, where it moves no row. */
export function RosterAgeNote({
  readAt,
  hasRefreshFailed,
}: {
  readAt: string;
  hasRefreshFailed: boolean;
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const isOffline = !useIsOnline() || hasRefreshFailed;
  return (
    isOffline && (
      <IconNote
        icon="wifi-off"
        text={t('register.rosterAge', { time: dates.formatInstant(readAt) })}
      />
    )
  );
}
