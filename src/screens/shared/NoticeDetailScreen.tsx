import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { CardHeader } from '../../components/common/CardHeader';
import { IconButton } from '../../components/common/IconButton';
import { IconNote } from '../../components/common/IconNote';
import { SubmitButton } from '../../components/form/SubmitButton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AudiencePill } from '../../components/notice/AudiencePill';
import { NoticeSkeleton } from '../../components/notice/NoticeList';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNotice, useNoticeMutations } from '../../hooks/useNotices';
import { formatStaffName } from '../../i18n/formatText';
import { isAccessError } from '../../services/apiErrors';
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
  const editableNotice =
    query.data?.canEdit && !isAccessError(query.error) && query.data;
  return (
    <Screen
      title={t('notice.detailTitle')}
      headerActions={
        editableNotice && (
          <DeleteNoticeButton
            notice={editableNotice}
            onDeleted={() => navigation.goBack()}
          />
        )
      }
      actionBar={
        editableNotice && (
          <SubmitButton
            variant="secondary"
            icon="pencil-outline"
            label={t('notice.edit')}
            onPress={() => navigation.navigate('NoticeEditor', { noticeId })}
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

function DeleteNoticeButton({
  notice,
  onDeleted,
}: {
  notice: Notice;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { deleteNotice } = useNoticeMutations();
  const { runAction, isBusy } = useAction();
  return (
    <IconButton
      icon="trash-can-outline"
      color="danger"
      label={t('common.delete')}
      isDisabled={isBusy || !isOnline}
      onPress={() =>
        runAction({
          confirmation: {
            icon: 'trash-can-outline',
            title: t('notice.deletion.title'),
            message: t('notice.deletion.message', { title: notice.title }),
            confirmLabel: t('common.delete'),
            isDestructive: true,
          },
          sendRequest: () => deleteNotice({ path: { noticeId: notice.id } }),
          successMessage: t('notice.deletion.done'),
          onSuccess: onDeleted,
        })
      }
    />
  );
}

const styles = StyleSheet.create({ body: { marginTop: spacing.xs } });
