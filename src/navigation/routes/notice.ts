import { NoticeList } from '../../components/notice/NoticeList';
import { ALL_ROLES, STAFF_ROLES } from '../../constants/roles';
import { NoticeDetailScreen } from '../../screens/shared/NoticeDetailScreen';
import { NoticesScreen } from '../../screens/shared/NoticesScreen';
import { NoticeEditorScreen } from '../../screens/teacher/NoticeEditorScreen';
import type { RouteGroup } from '../../types/navigation';

export type NoticeParams = {
  Notices: undefined;
  NoticeDetail: { noticeId: string };
  NoticeEditor:
    | { noticeId?: string; classId?: string; title?: string; body?: string }
    | undefined;
};

export const noticeRoutes: RouteGroup[] = [
  {
    roles: ALL_ROLES,
    screens: { Notices: NoticesScreen, NoticeDetail: NoticeDetailScreen },
    drawerItems: [
      { screen: 'Notices', icon: 'bullhorn-outline', labelKey: 'notice.title' },
    ],
    classTabs: [
      { name: 'notices', labelKey: 'notice.title', component: NoticeList },
    ],
  },
  { roles: STAFF_ROLES, screens: { NoticeEditor: NoticeEditorScreen } },
];
