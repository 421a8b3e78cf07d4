import {
  type PropsWithChildren,
  useCallback,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';

import { DateFormatter } from '../i18n/DateFormatter';
import { getLocalDate } from '../utils/dates';
import { useMembership } from './AccountContext';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 5_000;

const [DatesContext, useDates] =
  createRequiredContext<DateFormatter>('DatesContext');
const [NowContext, useNow] = createRequiredContext<number>('NowContext');

/** `useDates` changes daily. `useNow` is the server's time in milliseconds, rounded down to a minute. */
export { useDates, useNow };

export function DatesProvider({ children }: PropsWithChildren) {
  const { clock, platform } = useServices();
  const { timezone } = useMembership();
  const { language } = useTranslation().i18n;

  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribeOffset = clock.offsetMs.subscribe(listener);
      const unsubscribeAppState = platform.appState.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribeOffset();
        unsubscribeAppState();
      };
    },
    [clock, platform],
  );
  const now = useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.getTime() / MINUTE_MS) * MINUTE_MS,
  );
  const today = getLocalDate(now, timezone);
  const dates = useMemo(
    () => new DateFormatter(language, timezone, today),
    [language, timezone, today],
  );

  return (
    <DatesContext value={dates}>
      <NowContext value={now}>{children}</NowContext>
    </DatesContext>
  );
}
