import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { IconName } from '../components/common/Icon';
import type { AbsenceParams } from '../navigation/routes/absence';
import type { AccountParams } from '../navigation/routes/account';
import type { CalendarParams } from '../navigation/routes/calendar';
import type { HomeParams } from '../navigation/routes/home';
import type { HomeworkParams } from '../navigation/routes/homework';
import type { InviteParams } from '../navigation/routes/invite';
import type { NoticeParams } from '../navigation/routes/notice';
import type { OfficeParams } from '../navigation/routes/office';
import type { QuizParams } from '../navigation/routes/quiz';
import type { RegisterParams } from '../navigation/routes/register';
import type { ResourceParams } from '../navigation/routes/resource';
import type { SettingsParams } from '../navigation/routes/settings';
import type { SpreadsheetParams } from '../navigation/routes/spreadsheet';
import type { VerseParams } from '../navigation/routes/verse';
import type { Role } from '../services/generated';

type FeatureParams = AbsenceParams &
  AccountParams &
  CalendarParams &
  HomeParams &
  HomeworkParams &
  InviteParams &
  NoticeParams &
  OfficeParams &
  QuizParams &
  RegisterParams &
  ResourceParams &
  SettingsParams &
  SpreadsheetParams &
  VerseParams;

/** `Main` is the drawer, which is the first screen of the stack. */
export type RouteParams = FeatureParams & {
  Main: NavigatorScreenParams<FeatureParams> | undefined;
};

export type ScreenName = keyof FeatureParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

export type ScreenComponents = {
  [Name in ScreenName]?: ComponentType<ScreenProps<Name>>;
};

interface DrawerItem {
  screen: ScreenName;
  icon: IconName;
  labelKey: ParseKeys;
  /** Rendered at the end of the item, for a count of waiting work. */
  badge?: ComponentType;
  isInFooter?: boolean;
}

export type ClassTabName =
  'register' | 'homework' | 'quizzes' | 'resources' | 'notices' | 'members';

export interface ClassTabProps {
  classId: string;
}

export interface ClassTab {
  name: ClassTabName;
  labelKey: ParseKeys;
  component: ComponentType<ClassTabProps>;
}

/** What one feature adds to the navigation of the given roles. */
export interface RouteGroup {
  roles: readonly Role[];
  screens?: ScreenComponents;
  drawerItems?: DrawerItem[];
  classTabs?: ClassTab[];
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
