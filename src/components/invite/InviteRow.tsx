import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useInviteMutations } from '../../hooks/useInvites';
import type { Invite } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { getLocalDate } from '../../utils/dates';
import { ActionMenu } from '../common/ActionMenu';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { Pill, type PillProps } from '../common/Pill';

export function InviteRow({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const { resendInvite, revokeInvite } = useInviteMutations();
  const { runAction, isBusy } = useAction();
  const statusPill = useStatusPill(invite);
  const { displayName, email, role } = invite;
  const path = { inviteId: invite.id };

  const handleResend = () =>
    runAction({
      sendRequest: () => resendInvite({ path }),
      successMessage: t('invite.sent'),
    });
  const handleRevoke = () =>
    runAction({
      confirmation: {
        icon: 'email-remove-outline',
        title: t('invite.revoke.title'),
        message: t('invite.revoke.message', { email }),
        confirmLabel: t('invite.revoke.action'),
        isDestructive: true,
      },
      sendRequest: () => revokeInvite({ path }),
      successMessage: t('invite.revoke.done'),
    });

  return (
    <ListRow
      title={displayName}
      subtitle={email}
      leading={<Avatar name={displayName} />}
      action={
        <ActionMenu
          color="textMuted"
          label={`${t('common.moreActions')}, ${displayName}`}
          isDisabled={isBusy}
          title={displayName}
          actions={[
            {
              icon: 'email-fast-outline',
              label: t('invite.resend'),
              description: t('invite.resendHint'),
              onPress: handleResend,
            },
            {
              icon: 'email-remove-outline',
              label: t('invite.revoke.action'),
              tone: 'danger',
              onPress: handleRevoke,
            },
          ]}
        />
      }
    >
      <View style={styles.pills}>
        <Pill tone="neutral" label={t(`common.roles.${role}`)} />
        <Pill {...statusPill} />
      </View>
    </ListRow>
  );
}

function useStatusPill({
  isUndeliverable,
  isExpired,
  expiresAt,
}: Invite): PillProps {
  const { t } = useTranslation();
  const dates = useDates();
  if (isUndeliverable) {
    return {
      tone: 'danger',
      icon: 'alert-circle-outline',
      label: t('invite.undeliverable'),
    };
  }
  if (isExpired) {
    return {
      tone: 'warning',
      icon: 'clock-alert-outline',
      label: t('invite.expired'),
    };
  }
  const date = dates.formatShortDate(getLocalDate(expiresAt, dates.timezone));
  return { icon: 'clock-outline', label: t('invite.validUntil', { date }) };
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
