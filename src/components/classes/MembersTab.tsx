import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanAddLearners } from '../../hooks/useClasses';
import { useClassMembers } from '../../hooks/useMembers';
import type { EnrolledLearner, StaffMember } from '../../services/generated';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import type { ClassTabProps } from '../../types/navigation';
import { isolatePhoneNumbers } from '../../utils/guardianContact';
import { toggleValue } from '../../utils/selection';
import { Avatar } from '../common/Avatar';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { ListRow } from '../common/ListRow';
import { GroupedList } from '../layout/GroupedList';
import { QueryContent } from '../layout/QueryContent';
import { ScreenBody } from '../layout/Screen';
import { describePeriod, getStaffRowProps } from '../office/memberFormat';
import { AddLearnersButton } from './AddLearnersButton';
import { LearnersHeader, SelectionActions } from './LearnerSelection';

/** A class's teachers and learners. An admin can select learners, to move them or end their places. */
export function MembersTab({ classId }: ClassTabProps) {
  const { t } = useTranslation();
  const isAdmin = useMembership().role === 'admin';
  const query = useClassMembers(classId);
  // Undefined while the list is not in selection mode.
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const canAddLearners = useCanAddLearners(classId);
  const selectedLearners =
    selectedIds &&
    query.data?.learners.filter(({ id }) => selectedIds.includes(id));

  return (
    <ScreenBody
      actionBar={
        selectedLearners ? (
          <SelectionActions
            classId={classId}
            learners={selectedLearners}
            onChoose={() => setSelectedIds(undefined)}
          />
        ) : (
          canAddLearners && <AddLearnersButton classId={classId} />
        )
      }
    >
      <QueryContent query={query}>
        {({ teachers, learners }) => (
          <GroupedList
            header={
              <>
                {teachers.length > 0 && <TeacherRows teachers={teachers} />}
                {learners.length > 0 && (
                  <LearnersHeader
                    learners={learners}
                    canSelect={isAdmin}
                    selectedIds={selectedIds}
                    onSelect={setSelectedIds}
                  />
                )}
              </>
            }
            sections={[{ items: learners }]}
            getKey={({ id }) => id}
            renderItem={learner =>
              selectedIds ? (
                <ChoiceRow
                  role="checkbox"
                  title={learner.displayName}
                  leading={<Avatar name={learner.displayName} />}
                  isChecked={selectedIds.includes(learner.id)}
                  onPress={() =>
                    setSelectedIds(toggleValue(selectedIds, learner.id))
                  }
                />
              ) : (
                <EnrolledLearnerRow learner={learner} />
              )
            }
            emptyState={{
              icon: 'account-group-outline',
              title: t('member.empty.learners.title'),
              message: t(
                isAdmin
                  ? 'member.empty.learners.message'
                  : 'member.tab.emptyForTeacher',
              ),
            }}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </ScreenBody>
  );
}

function TeacherRows({ teachers }: { teachers: StaffMember[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useMembership().role === 'admin';
  return (
    <RowGroup>
      {teachers.map(teacher => (
        <ListRow
          key={teacher.id}
          {...getStaffRowProps(t, teacher)}
          onPress={
            isAdmin
              ? () =>
                  navigation.navigate('MemberDetail', { memberId: teacher.id })
              : undefined
          }
        />
      ))}
    </RowGroup>
  );
}

function EnrolledLearnerRow({ learner }: { learner: EnrolledLearner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const isAdmin = useMembership().role === 'admin';
  const hasPlannedChange = learner.startsOn > dates.today || !!learner.endsOn;
  return (
    <ListRow
      title={learner.displayName}
      subtitle={isolatePhoneNumbers(learner.guardianContact)}
      leading={<Avatar name={learner.displayName} />}
      pill={
        hasPlannedChange
          ? { label: describePeriod(t, dates, learner), tone: 'info' }
          : undefined
      }
      onPress={() =>
        isAdmin
          ? navigation.navigate('MemberDetail', { memberId: learner.id })
          : navigation.navigate('LearnerAttendance', { learnerId: learner.id })
      }
    />
  );
}
