import { RegisterTab } from '../../components/register/RegisterTab';
import { STAFF_ROLES } from '../../constants/roles';
import { RegisterHistoryScreen } from '../../screens/teacher/RegisterHistoryScreen';
import { RegisterQueueScreen } from '../../screens/teacher/RegisterQueueScreen';
import { RegisterScreen } from '../../screens/teacher/RegisterScreen';
import type { RouteGroup } from '../../types/navigation';

export type RegisterParams = {
  Register: { classId: string; date: string };
  RegisterHistory: { classId: string; date: string };
  RegisterQueue: undefined;
};

export const registerRoutes: RouteGroup[] = [
  {
    roles: STAFF_ROLES,
    screens: {
      Register: RegisterScreen,
      RegisterHistory: RegisterHistoryScreen,
      RegisterQueue: RegisterQueueScreen,
    },
    classTabs: [
      { name: 'register', labelKey: 'register.title', component: RegisterTab },
    ],
  },
];
