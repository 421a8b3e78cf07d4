import { useNavigation } from '@react-navigation/native';

import { formatLearnerName } from '../../i18n/formatText';
import type { AttendanceLearner } from '../../services/generated';
import { Avatar } from '../common/Avatar';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { GuardianContactButton } from './GuardianContactButton';

/** A row that opens a learner's attendance, with a button that contacts their guardian. */
export function LearnerRow({
  learner,
  ...rowProps
}: { learner: AttendanceLearner } & Pick<
  ListRowProps,
  'subtitle' | 'children' | 'childrenLabel'
>) {
  const navigation = useNavigation();
  const name = formatLearnerName(learner.displayName);
  const contact = learner.guardianContact;
  return (
    <ListRow
      title={name}
      {...rowProps}
      leading={<Avatar name={name} />}
      action={
        !!contact && <GuardianContactButton name={name} contact={contact} />
      }
      onPress={() =>
        navigation.navigate('LearnerAttendance', { learnerId: learner.id })
      }
    />
  );
}
