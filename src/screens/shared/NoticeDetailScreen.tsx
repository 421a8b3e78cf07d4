import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { CardHeader } from '../../components/common/CardHeader';
import { IconNote } from '../../components/common/IconNote';
import { RecordActions } from '../../components/form/RecordActions';
import { SubmitButton } from '../../components/form/SubmitButton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AudiencePill } from '../../components/notice/AudiencePill';
import { NoticeSkeleton } from '../../components/notice/NoticeList';
import { spacing } from '../../constants/theme';
import { useNotice, useNoticeMutations } from '../../hooks/useNotices';
import { formatStaffName } from '../../i18n/formatText';
import { getAccessibleData } from '../../services/apiErrors';
import type { Notice } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';

export function NoticeDetailScreen({
  route,
  navigation,
}: ScreenProps<'NoticeDetail'>) {
  const { t } = useTranslation();
  const { noticeId } = route.params;
  const query = useNotice(noticeId);
  const { deleteNotice } = useNoticeMutations();
  const editableNotice = getAccessibleData(query)?.canEdit && query.data;
  const openEditor = () => navigation.navigate('NoticeEditor', { noticeId });
  return (
    <Screen
      title={t('notice.detailTitle')}
      headerActions={
        editableNotice && (
          <RecordActions
            title={editableNotice.title}
            editLabel={t('notice.edit')}
            deletionMessage={t('notice.deletionMessage')}
            onEdit={openEditor}
            deleteRecord={() => deleteNotice({ path: { noticeId } })}
          />
        )
      }
      actionBar={
        editableNotice && (
          <SubmitButton
            variant="secondary"
            icon="pencil-outline"
            label={t('notice.edit')}
            onPress={openEditor}
          />
        )
      }
    >
      <QueryContent query={query} skeleton={<NoticeSkeleton />}>
        {notice => (
          <ScrollBody onRefresh={query.refetch}>
            <NoticeContent notice={notice} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}

function NoticeContent({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const dates = useDates();
  const authorName = formatStaffName(notice.authorName);
  return (
    <>
      <Card>
        <AudiencePill className={notice.className} />
        <AppText variant="title" role="heading" selectable>
          {notice.title}
        </AppText>
        <CardHeader
          title={authorName}
          subtitle={dates.formatInstant(notice.postedAt)}
          leading={<Avatar name={authorName} />}
        />
        {!!notice.body && (
          <AppText selectable style={styles.body}>
            {notice.body}
          </AppText>
        )}
      </Card>
      {notice.editedAt && (
        <IconNote
          icon="pencil-outline"
          text={t('notice.edited', {
            time: dates.formatInstant(notice.editedAt),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { marginTop: spacing.xs } });
