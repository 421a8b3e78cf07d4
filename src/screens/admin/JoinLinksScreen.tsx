import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { SubmitButton } from '../../components/form/SubmitButton';
import { JoinLinkCard } from '../../components/invite/JoinLinkCard';
import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useJoinLinks } from '../../hooks/useInvites';
import type { ScreenProps } from '../../types/navigation';

export function JoinLinksScreen({ navigation }: ScreenProps<'JoinLinks'>) {
  const { t } = useTranslation();
  const query = useJoinLinks();
  const explanation = t('invite.links.explanation');
  return (
    <Screen
      title={t('invite.links.title')}
      actionBar={
        <SubmitButton
          label={t('invite.links.new')}
          icon="plus"
          onPress={() => navigation.navigate('JoinLinkEditor')}
        />
      }
    >
      <QueryContent query={query}>
        {items => (
          <GroupedList
            variant="cards"
            header={
              items.length > 0 && (
                <AppText color="textMuted">{explanation}</AppText>
              )
            }
            sections={[{ items }]}
            getKey={link => link.id}
            renderItem={link => <JoinLinkCard link={link} />}
            emptyState={{
              icon: 'link-variant',
              title: t('invite.links.emptyTitle'),
              message: explanation,
            }}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
