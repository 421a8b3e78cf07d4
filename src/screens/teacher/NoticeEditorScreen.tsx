import { useTranslation } from 'react-i18next';

import { EditorPlaceholder } from '../../components/form/EditorPlaceholder';
import { NoticeForm } from '../../components/notice/NoticeForm';
import { useNotice } from '../../hooks/useNotices';
import type { ScreenProps } from '../../types/navigation';

export function NoticeEditorScreen({ route }: ScreenProps<'NoticeEditor'>) {
  return route.params?.noticeId ? (
    <ExistingNoticeEditor noticeId={route.params.noticeId} />
  ) : (
    <NoticeForm initialValues={route.params} />
  );
}

/** Once loaded, the form stays through a failed refetch, so that typed text is kept. */
function ExistingNoticeEditor({ noticeId }: { noticeId: string }) {
  const { t } = useTranslation();
  const query = useNotice(noticeId);
  return query.data ? (
    <NoticeForm notice={query.data} />
  ) : (
    <EditorPlaceholder title={t('notice.edit')} query={query} />
  );
}
