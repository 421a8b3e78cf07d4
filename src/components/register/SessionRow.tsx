import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import { countMarks } from '../../services/attendance';
import type { Session } from '../../services/generated';
import type { SessionState } from '../../services/register/sessionStates';
import type { IconName } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';

export const sessionAppearances: Record<
  SessionState,
  { icon: IconName; tone: Tone }
> = {
  rejected: { icon: 'cloud-alert-outline', tone: 'danger' },
  queued: { icon: 'cloud-upload-outline', tone: 'warning' },
  draft: { icon: 'pencil-outline', tone: 'warning' },
  taken: { icon: 'check-bold', tone: 'success' },
  cancelled: { icon: 'calendar-remove-outline', tone: 'neutral' },
  upcoming: { icon: 'clock-outline', tone: 'primary' },
  current: { icon: 'clipboard-check-outline', tone: 'primary' },
  past: { icon: 'clipboard-alert-outline', tone: 'danger' },
};

interface SessionRowProps {
  classId: string;
  date: string;
  state: SessionState;
  title: string;
  subtitle?: string;
}

/** A row that shows the state of a register, and opens it. */
export function SessionRow({
  classId,
  date,
  state,
  title,
  subtitle,
}: SessionRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appearance = sessionAppearances[state];
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconBox {...appearance} />}
      pill={{
        label: t(`register.sessionStates.${state}`),
        tone: appearance.tone,
      }}
      onPress={() => navigation.navigate('Register', { classId, date })}
    />
  );
}

/** Returns the attendance of a taken session, the reason for a cancelled one, or else its room. */
export function describeSession(t: TFunction, session: Session): string {
  if (!session.register) {
    return session.cancellationReason ?? session.room;
  }
  const { counts } = session.register;
  return t('register.attendanceSummary', {
    attended: counts.present + counts.late,
    total: countMarks(counts),
  });
}
