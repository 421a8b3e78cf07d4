import { ALL_ROLES } from '../../constants/roles';
import { VerseScreen } from '../../screens/shared/VerseScreen';
import type { RouteGroup } from '../../types/navigation';

export type VerseParams = {
  Verse: undefined;
};

export const verseRoutes: RouteGroup[] = [
  {
    roles: ALL_ROLES,
    screens: { Verse: VerseScreen },
    drawerItems: [
      {
        screen: 'Verse',
        icon: 'book-open-variant-outline',
        labelKey: 'verse.title',
      },
    ],
  },
];
