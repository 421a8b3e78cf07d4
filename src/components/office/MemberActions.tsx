import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMemberMutations } from '../../hooks/useMembers';
import type { MemberDetails } from '../../services/generated';
import { Button } from '../common/Button';
import { OfflineNote } from '../form/SubmitButton';
import { Section } from '../layout/Section';

const appearances = {
  promote: { icon: 'shield-account-outline', isDestructive: false },
  demote: { icon: 'account-outline', isDestructive: false },
  detach: { icon: 'link-variant-off', isDestructive: false },
  restore: { icon: 'account-reactivate-outline', isDestructive: false },
  remove: { icon: 'account-minus-outline', isDestructive: true },
  erase: { icon: 'trash-can-outline', isDestructive: true },
} as const;

/** The changes to a member that need only a confirmation. */
export function MemberActions({ member }: { member: MemberDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const mutations = useMemberMutations();
  const { runAction, isBusy } = useAction();
  const name = member.displayName;
  const path = { memberId: member.id };
  const requests = {
    promote: () => mutations.changeRole({ path, body: { role: 'admin' } }),
    demote: () => mutations.changeRole({ path, body: { role: 'teacher' } }),
    detach: () => mutations.detachLogin({ path }),
    restore: () => mutations.restoreMember({ path }),
    remove: () => mutations.removeMember({ path }),
    erase: () => mutations.eraseMember({ path }),
  };

  function confirmAction(action: keyof typeof appearances) {
    runAction({
      confirmation: {
        ...appearances[action],
        title: t(`member.actions.${action}.title`, { name }),
        message: t(`member.actions.${action}.message`),
        confirmLabel: t(`member.actions.${action}.label`),
      },
      sendRequest: requests[action],
      onSuccess: () => action === 'erase' && navigation.goBack(),
      successMessage: t(`member.actions.${action}.done`, { name }),
    });
  }

  return (
    <Section title={t('member.details.manage')}>
      <OfflineNote />
      {listActions(member).map(action => (
        <Button
          key={action}
          icon={appearances[action].icon}
          label={t(`member.actions.${action}.label`)}
          variant={
            appearances[action].isDestructive ? 'dangerSecondary' : 'secondary'
          }
          isDisabled={!isOnline || isBusy}
          onPress={() => confirmAction(action)}
        />
      ))}
    </Section>
  );
}

function listActions({
  role,
  status,
  loginEmail,
}: MemberDetails): (keyof typeof appearances)[] {
  if (status === 'removed') {
    return role === 'learner' ? ['restore', 'erase'] : [];
  }
  if (role === 'learner') {
    return loginEmail ? ['detach', 'remove', 'erase'] : ['remove', 'erase'];
  }
  return [role === 'admin' ? 'demote' : 'promote', 'remove'];
}
