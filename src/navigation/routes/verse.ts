import type { RouteGroup } from '../../types/navigation';

export type VerseParams = {
  Verse: undefined;
};

export const verseRoutes: RouteGroup[] = [];
