import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';

import type { NotificationData, Role } from '../services/generated';
import { vNotificationData } from '../services/generated/valibot.gen';
import { useAccount, useMembership } from '../store/AccountContext';
import { usePlatform } from '../store/ServicesContext';
import { useSwitcher } from '../store/SwitcherContext';
import type { RouteParams, ScreenName } from '../types/navigation';
import { useLockStatus } from './useAppLock';

/** Opens the screen of each tapped notification. */
export function usePushNotifications(): void {
  const { pushGateway } = usePlatform();
  const { memberships } = useAccount();
  const membership = useMembership();
  const navigation = useNavigation();
  const { switchMembership } = useSwitcher();
  const isLocked = useLockStatus() === 'locked';

  /** A switch bypasses discard guards. This returns false if one has kept its editor open. */
  function closePushedScreens(): boolean {
    const hasPushedScreen = () => !!navigation.getState()?.index;
    if (hasPushedScreen()) {
      navigation.dispatch(StackActions.popToTop());
    }
    return !hasPushedScreen();
  }

  const openNotification = useEffectEvent(async (data: unknown) => {
    if (
      !v.is(vNotificationData, data) ||
      !memberships.some(({ id }) => id === data.membershipId)
    ) {
      pushGateway.clearMessage();
    } else if (data.membershipId === membership.id) {
      pushGateway.clearMessage();
      navigation.dispatch(getOpenAction(data, membership.role));
    } else if (
      !closePushedScreens() ||
      !(await switchMembership(data.membershipId))
    ) {
      // After a switch the message stays, and this hook receives it again under the new membership.
      pushGateway.clearMessage();
    }
  });

  // A switch may prompt for authentication, which the phone refuses while the lock's prompt is open.
  useEffect(() => {
    if (!isLocked) {
      return pushGateway.onMessage(data => void openNotification(data));
    }
  }, [pushGateway, isLocked]);
}

/** It pushes, so that an open screen of the same name keeps its parameters and unsaved input. */
function getOpenAction(
  { category, recordId, date }: NotificationData,
  role: Role,
) {
  const pushScreen = <Name extends ScreenName>(
    name: Name,
    params: RouteParams[Name],
  ) => StackActions.push(name, params);
  switch (category) {
    case 'reminders':
      return role === 'learner'
        ? pushScreen('ClassDetail', { classId: recordId })
        : pushScreen('Register', { classId: recordId, date });
    case 'homework':
      return pushScreen('HomeworkDetail', { homeworkId: recordId });
    case 'notices':
      return pushScreen('NoticeDetail', { noticeId: recordId });
    case 'quizzes':
      return pushScreen('QuizDetail', { quizId: recordId });
  }
}
