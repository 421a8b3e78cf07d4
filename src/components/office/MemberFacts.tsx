import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MemberDetails } from '../../services/generated';
import { isolatePhoneNumbers } from '../../utils/guardianContact';
import { GuardianContactButton } from '../absence/GuardianContactButton';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';

export function MemberFacts({ member }: { member: MemberDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLearner = member.role === 'learner';
  return (
    <RowGroup>
      {isLearner && (
        <ListRow
          title={t('member.details.guardianContact')}
          subtitle={
            isolatePhoneNumbers(member.guardianContact) ||
            t('member.details.noContact')
          }
          leading={<IconBox icon="account-child-outline" tone="success" />}
          action={
            !!member.guardianContact && (
              <GuardianContactButton
                name={member.displayName}
                contact={member.guardianContact}
              />
            )
          }
        />
      )}
      <LoginRow member={member} />
      {isLearner && (
        <ListRow
          title={t('member.details.attendance')}
          leading={<IconBox icon="clipboard-check-outline" tone="info" />}
          onPress={() =>
            navigation.navigate('LearnerAttendance', { learnerId: member.id })
          }
        />
      )}
    </RowGroup>
  );
}

function LoginRow({ member }: { member: MemberDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leading = <IconBox icon="email-outline" />;
  if (member.loginEmail) {
    return (
      <ListRow
        leading={leading}
        title={t('member.login.title')}
        subtitle={member.loginEmail}
      />
    );
  }
  if (member.status === 'removed') {
    return <ListRow leading={leading} title={t('member.login.none')} />;
  }
  return (
    <ListRow
      leading={leading}
      title={t('member.login.none')}
      subtitle={t(
        member.hasOpenInvite ? 'member.login.invited' : 'member.login.invite',
      )}
      onPress={() =>
        member.hasOpenInvite
          ? navigation.navigate('Invites')
          : navigation.navigate('InviteEditor', {
              membershipId: member.id,
              displayName: member.displayName,
            })
      }
    />
  );
}
