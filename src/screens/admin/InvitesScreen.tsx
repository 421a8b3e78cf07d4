import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../components/form/SubmitButton';
import { InviteRow } from '../../components/invite/InviteRow';
import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useInvites } from '../../hooks/useInvites';
import type { ScreenProps } from '../../types/navigation';

export function InvitesScreen({ navigation }: ScreenProps<'Invites'>) {
  const { t } = useTranslation();
  const query = useInvites();
  return (
    <Screen
      title={t('invite.title')}
      actionBar={
        <SubmitButton
          label={t('invite.create')}
          icon="plus"
          onPress={() => navigation.navigate('InviteEditor')}
        />
      }
    >
      <QueryContent query={query}>
        {items => (
          <GroupedList
            sections={[{ items }]}
            getKey={invite => invite.id}
            renderItem={invite => <InviteRow invite={invite} />}
            emptyState={{
              icon: 'email-fast-outline',
              title: t('invite.empty.title'),
              message: t('invite.empty.message'),
            }}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
