import { ExportScreen } from '../../screens/admin/ExportScreen';
import { ImportLearnersScreen } from '../../screens/admin/ImportLearnersScreen';
import type { RouteGroup } from '../../types/navigation';

export type SpreadsheetParams = {
  ImportLearners: undefined;
  Export: undefined;
};

export const spreadsheetRoutes: RouteGroup[] = [
  {
    roles: ['admin'],
    screens: { ImportLearners: ImportLearnersScreen, Export: ExportScreen },
  },
];
