import { MembersTab } from '../../components/classes/MembersTab';
import { OfficeBadge } from '../../components/office/PendingWork';
import { STAFF_ROLES } from '../../constants/roles';
import { ClassEditorScreen } from '../../screens/admin/ClassEditorScreen';
import { EnrolmentEditorScreen } from '../../screens/admin/EnrolmentEditorScreen';
import { ExistingLearnerPickerScreen } from '../../screens/admin/ExistingLearnerPickerScreen';
import { LearnerPickerScreen } from '../../screens/admin/LearnerPickerScreen';
import { MasjidEditorScreen } from '../../screens/admin/MasjidEditorScreen';
import { MemberDetailScreen } from '../../screens/admin/MemberDetailScreen';
import { MemberEditorScreen } from '../../screens/admin/MemberEditorScreen';
import { MembersScreen } from '../../screens/admin/MembersScreen';
import { NewLearnerScreen } from '../../screens/admin/NewLearnerScreen';
import { OfficeScreen } from '../../screens/admin/OfficeScreen';
import { PendingEnrolmentsScreen } from '../../screens/admin/PendingEnrolmentsScreen';
import type { RouteGroup } from '../../types/navigation';

export type OfficeParams = {
  Office: undefined;
  MasjidEditor: undefined;
  ClassEditor: { classId: string } | undefined;
  PendingEnrolments: undefined;
  ExistingLearnerPicker: {
    enrolmentId: string;
    requesterId: string;
    displayName: string;
    loginEmail: string;
  };
  Members: undefined;
  MemberDetail: { memberId: string };
  MemberEditor: { memberId: string };
  NewLearner: { classId?: string } | undefined;
  LearnerPicker: { classId: string };
  EnrolmentEditor: {
    action: 'add' | 'move' | 'end';
    learners: { id: string; displayName: string }[];
    fromClassId?: string;
  };
};

export const officeRoutes: RouteGroup[] = [
  {
    roles: STAFF_ROLES,
    classTabs: [
      { name: 'members', labelKey: 'member.title', component: MembersTab },
    ],
  },
  {
    roles: ['admin'],
    screens: {
      Office: OfficeScreen,
      MasjidEditor: MasjidEditorScreen,
      ClassEditor: ClassEditorScreen,
      PendingEnrolments: PendingEnrolmentsScreen,
      ExistingLearnerPicker: ExistingLearnerPickerScreen,
      Members: MembersScreen,
      MemberDetail: MemberDetailScreen,
      MemberEditor: MemberEditorScreen,
      NewLearner: NewLearnerScreen,
      LearnerPicker: LearnerPickerScreen,
      EnrolmentEditor: EnrolmentEditorScreen,
    },
    drawerItems: [
      {
        screen: 'Office',
        icon: 'briefcase-outline',
        labelKey: 'office.title',
        badge: OfficeBadge,
      },
    ],
  },
];
