import type { RouteGroup } from '../../types/navigation';

export type NoticeParams = {
  Notices: undefined;
  NoticeDetail: { noticeId: string };
  NoticeEditor:
    | { noticeId?: string; classId?: string; title?: string; body?: string }
    | undefined;
};

export const noticeRoutes: RouteGroup[] = [];
