import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { formatLearnerName } from '../../i18n/formatText';
import type { AttendanceLearner } from '../../services/generated';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { GuardianContactButton } from './GuardianContactButton';

/** A row that opens a learner's attendance, with a button that contacts their guardian. */
export function LearnerRow({
  learner,
  subtitle,
  children,
}: PropsWithChildren<{ learner: AttendanceLearner; subtitle: string }>) {
  const navigation = useNavigation();
  const name = formatLearnerName(learner.displayName);
  const contact = learner.guardianContact;
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={<Avatar name={name} />}
      action={
        !!contact && <GuardianContactButton name={name} contact={contact} />
      }
      onPress={() =>
        navigation.navigate('LearnerAttendance', { learnerId: learner.id })
      }
    >
      {children}
    </ListRow>
  );
}
