import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCanPostNotice, useNotices } from '../../hooks/useNotices';
import { Card } from '../common/Card';
import { SkeletonBlock } from '../common/Skeleton';
import { SubmitButton } from '../form/SubmitButton';
import { GroupedList } from '../layout/GroupedList';
import { QueryContent } from '../layout/QueryContent';
import { ScreenBody } from '../layout/Screen';
import { NoticeCard } from './NoticeCard';

/** The body of the Notices screen, and with `classId` a class's tab. */
export function NoticeList({ classId }: { classId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useNotices(classId);
  const canPost = useCanPostNotice(classId);
  return (
    <ScreenBody
      actionBar={
        canPost && (
          <SubmitButton
            icon="plus"
            label={t('notice.new')}
            onPress={() => navigation.navigate('NoticeEditor', { classId })}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={[0, 1, 2].map(index => (
          <NoticeSkeleton key={index} />
        ))}
      >
        {notices => (
          <GroupedList
            variant="cards"
            sections={[{ items: notices }]}
            getKey={({ id }) => id}
            renderItem={notice => <NoticeCard notice={notice} />}
            emptyState={{
              icon: 'bullhorn-outline',
              title: t('notice.empty.title'),
              message: t(
                canPost ? 'notice.empty.author' : 'notice.empty.reader',
              ),
            }}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </ScreenBody>
  );
}

export function NoticeSkeleton() {
  return (
    <Card>
      <SkeletonBlock width="30%" height={24} />
      <SkeletonBlock width="65%" height={18} />
      <SkeletonBlock height={12} />
      <SkeletonBlock width="85%" height={12} />
      <SkeletonBlock width="25%" height={12} />
    </Card>
  );
}
