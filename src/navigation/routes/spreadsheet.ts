import type { RouteGroup } from '../../types/navigation';

export type SpreadsheetParams = {
  ImportLearners: undefined;
  Export: undefined;
};

export const spreadsheetRoutes: RouteGroup[] = [];
