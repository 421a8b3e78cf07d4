import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import type { PillProps } from '../../components/common/Pill';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { getMemberRowProps } from '../../components/office/memberFormat';
import {
  MemberList,
  MemberSearchField,
} from '../../components/office/MemberSearch';
import type { MemberGroup, MemberSummary } from '../../services/generated';
import { vMemberGroup } from '../../services/generated/valibot.gen';
import type { ScreenProps } from '../../types/navigation';

export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const { t } = useTranslation();
  const [group, setGroup] = useState<MemberGroup>('learners');
  const [search, setSearch] = useState('');
  const actionsByGroup = {
    learners: (
      <Button
        icon="account-plus-outline"
        label={t('member.add.one')}
        onPress={() => navigation.navigate('NewLearner')}
      />
    ),
    staff: (
      <Button
        icon="email-fast-outline"
        label={t('office.quickActions.invite')}
        onPress={() => navigation.navigate('InviteEditor')}
      />
    ),
    removed: undefined,
  };
  return (
    <Screen
      title={t('member.title')}
      headerAccessory={
        <>
          <MemberSearchField value={search} onChangeText={setSearch} />
          <SegmentedControl
            options={vMemberGroup.options.map(value => ({
              value,
              label: t(`member.groups.${value}`),
            }))}
            value={group}
            onChange={setGroup}
          />
        </>
      }
      // During a search, the results need the space above the keyboard.
      actionBar={search ? undefined : actionsByGroup[group]}
    >
      <MemberList
        key={group}
        group={group}
        search={search}
        renderItem={member => (
          <ListRow
            {...getMemberRowProps(t, member)}
            pill={getStatusPill(t, member)}
            onPress={() =>
              navigation.navigate('MemberDetail', { memberId: member.id })
            }
          />
        )}
      />
    </Screen>
  );
}

function getStatusPill(
  t: TFunction,
  member: MemberSummary,
): PillProps | undefined {
  if (member.status === 'invited') {
    return { label: t('member.invited'), tone: 'info' };
  }
  if (member.isDeclined) {
    return { label: t('member.requests.declined'), tone: 'neutral' };
  }
  return member.hasPendingEnrolment
    ? { label: t('member.waiting'), tone: 'warning' }
    : undefined;
}
