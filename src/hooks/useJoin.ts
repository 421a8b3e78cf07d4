import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as v from 'valibot';

import {
  type JoinRequest,
  joinWithCredentials,
  joinWithSession,
} from '../services/generated';
import {
  dismissJoinEnrolmentMutation,
  getAppLinkOptions,
  listJoinEnrolmentsOptions,
} from '../services/generated/@tanstack/react-query.gen';
import { vJoinCredentials } from '../services/generated/valibot.gen';
import { useServices } from '../store/ServicesContext';
import { useRefreshOfflineData } from './useOfflineRefresh';

/** A signed-in user's form has no email or password, and an invite's has no enrolment. */
export const vJoinForm = v.partial(
  v.pick(vJoinCredentials, ['enrolment', 'email', 'password']),
);

export type JoinFormValues = v.InferOutput<typeof vJoinForm>;

export function useAppLink(code: string) {
  return useQuery({
    ...getAppLinkOptions({ path: { code } }),
    gcTime: 0,
    // A refetch would report the link as used while its own form is closing.
    staleTime: query => (query.state.data ? 'static' : 0),
  });
}

/** Returns a function that redeems `code`, and then shows the joined membership's Home. */
export function useJoin(
  code: string,
): (values: JoinFormValues) => Promise<void> {
  const { auth, language } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const refreshOfflineData = useRefreshOfflineData();

  async function joinSignedIn(body: JoinRequest) {
    const { data } = await joinWithSession({ body });
    // Any other membership remounts navigation.
    if (data.membershipId === auth.getSignedInState()?.membership?.id) {
      navigation.dispatch(StackActions.popTo('Main', { screen: 'Home' }));
      void queryClient.invalidateQueries();
    }
    await auth.selectJoinedMembership(data);
    void refreshOfflineData();
  }

  return async ({ email, password, enrolment }) => {
    if (email === undefined || password === undefined) {
      return joinSignedIn({ code, enrolment });
    }
    const { data } = await joinWithCredentials({
      body: { code, enrolment, email, password, uiLanguage: language.get() },
    });
    await auth.startSession(data, data.membershipId);
  };
}

export function useJoinEnrolments() {
  const { data } = useQuery(listJoinEnrolmentsOptions());
  const { mutateAsync } = useMutation(dismissJoinEnrolmentMutation());
  return {
    enrolments: data?.items ?? [],
    dismissEnrolment: (enrolmentId: string) =>
      mutateAsync({ path: { enrolmentId } }),
  };
}
