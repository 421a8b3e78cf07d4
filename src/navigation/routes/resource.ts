import { ResourcesTab } from '../../components/resource/ResourcesTab';
import { ALL_ROLES, STAFF_ROLES } from '../../constants/roles';
import type { ResourceEdit } from '../../hooks/useSaveResource';
import { ResourceDetailScreen } from '../../screens/shared/ResourceDetailScreen';
import { ResourceEditorScreen } from '../../screens/teacher/ResourceEditorScreen';
import type { RouteGroup } from '../../types/navigation';

export type ResourceParams = {
  ResourceDetail: { resourceId: string };
  ResourceEditor: ResourceEdit;
};

export const resourceRoutes: RouteGroup[] = [
  {
    roles: ALL_ROLES,
    screens: { ResourceDetail: ResourceDetailScreen },
    classTabs: [
      {
        name: 'resources',
        labelKey: 'resource.title',
        component: ResourcesTab,
      },
    ],
  },
  { roles: STAFF_ROLES, screens: { ResourceEditor: ResourceEditorScreen } },
];
