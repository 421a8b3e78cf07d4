import { HomeworkList } from '../../components/homework/HomeworkList';
import { ALL_ROLES, STAFF_ROLES } from '../../constants/roles';
import type { PhotoReference } from '../../hooks/useMedia';
import { LearnerHomeworkScreen } from '../../screens/learner/LearnerHomeworkScreen';
import { HomeworkListScreen } from '../../screens/shared/HomeworkListScreen';
import { PhotoViewerScreen } from '../../screens/shared/PhotoViewerScreen';
import { HomeworkEditorScreen } from '../../screens/teacher/HomeworkEditorScreen';
import { HomeworkMarkingScreen } from '../../screens/teacher/HomeworkMarkingScreen';
import { HomeworkSubmissionsScreen } from '../../screens/teacher/HomeworkSubmissionsScreen';
import type { Homework } from '../../services/generated';
import type { RouteGroup } from '../../types/navigation';

export type HomeworkParams = {
  HomeworkList: undefined;
  HomeworkDetail: { homeworkId: string };
  /** Edits `homework`, or sets new homework. With neither parameter it asks for the class. */
  HomeworkEditor: { classId?: string; homework?: Homework };
  HomeworkMarking: {
    homeworkId: string;
    learnerId: string;
    displayName: string;
  };
  PhotoViewer: { photos: PhotoReference[]; index: number };
};

export const homeworkRoutes: RouteGroup[] = [
  {
    roles: ALL_ROLES,
    screens: {
      HomeworkList: HomeworkListScreen,
      PhotoViewer: PhotoViewerScreen,
    },
    drawerItems: [
      {
        screen: 'HomeworkList',
        icon: 'book-open-page-variant-outline',
        labelKey: 'homework.title',
      },
    ],
    classTabs: [
      { name: 'homework', labelKey: 'homework.title', component: HomeworkList },
    ],
  },
  {
    roles: STAFF_ROLES,
    screens: {
      HomeworkDetail: HomeworkSubmissionsScreen,
      HomeworkEditor: HomeworkEditorScreen,
      HomeworkMarking: HomeworkMarkingScreen,
    },
  },
  { roles: ['learner'], screens: { HomeworkDetail: LearnerHomeworkScreen } },
];
