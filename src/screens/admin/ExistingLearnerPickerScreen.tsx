import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/layout/Screen';
import { getMemberRowProps } from '../../components/office/memberFormat';
import {
  MemberList,
  MemberSearchField,
} from '../../components/office/MemberSearch';
import { useAction } from '../../hooks/useAction';
import { useEnrolmentMutations } from '../../hooks/useEnrolments';
import type { MemberSummary } from '../../services/generated';
import type { ScreenProps } from '../../types/navigation';
import { getGivenName } from '../../utils/text';

/** Approves a pending enrolment on behalf of a learner whom the masjid already has. */
export function ExistingLearnerPickerScreen({
  route,
  navigation,
}: ScreenProps<'ExistingLearnerPicker'>) {
  const { t } = useTranslation();
  const { enrolmentId, displayName, loginEmail } = route.params;
  const [search, setSearch] = useState(getGivenName(displayName));
  const { approveEnrolment } = useEnrolmentMutations();
  const { runAction } = useAction();

  function confirmLearner(learner: MemberSummary) {
    runAction({
      confirmation: {
        icon: 'link-variant',
        title: t('member.existing.confirmTitle', { name: learner.displayName }),
        message: t('member.existing.confirmMessage', { email: loginEmail }),
        confirmLabel: t('member.existing.confirm'),
      },
      sendRequest: () =>
        approveEnrolment({
          path: { enrolmentId },
          body: { existingLearnerId: learner.id },
        }),
      successMessage: t('member.requests.approved'),
      onSuccess: () => navigation.goBack(),
    });
  }

  return (
    <Screen
      hasCloseButton
      title={t('member.existing.title')}
      subtitle={displayName}
      headerAccessory={
        <MemberSearchField value={search} onChangeText={setSearch} />
      }
    >
      <MemberList
        group="learners"
        search={search}
        excludedId={route.params.requesterId}
        renderItem={learner => (
          <ListRow
            {...getMemberRowProps(t, learner)}
            onPress={() => confirmLearner(learner)}
          />
        )}
      />
    </Screen>
  );
}
