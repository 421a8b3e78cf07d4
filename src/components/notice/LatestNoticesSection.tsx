import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClasses } from '../../hooks/useClasses';
import { useCanPostNotice, useNotices } from '../../hooks/useNotices';
import { joinDetails } from '../../i18n/formatText';
import type { NoticeSummary } from '../../services/generated';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import { getLocalDate } from '../../utils/dates';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { Section } from '../layout/Section';
import { SectionQuery } from '../layout/SectionQuery';

const NOTICE_COUNT = 3;

export function LatestNoticesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const classes = useClasses().data;
  const query = useNotices();
  const canPost = useCanPostNotice();
  const openNotices = () => navigation.navigate('Notices');

  if (role === 'learner' && classes?.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('notice.title')}
      action={{ label: t('common.seeAll'), onPress: openNotices }}
    >
      <SectionQuery query={query}>
        {notices => (
          <RowGroup>
            {notices.slice(0, NOTICE_COUNT).map(notice => (
              <NoticeRow key={notice.id} notice={notice} />
            ))}
            {notices.length === 0 && (
              <ListRow
                title={t('notice.empty.title')}
                leading={<IconBox icon="bullhorn-outline" tone="neutral" />}
                onPress={openNotices}
              />
            )}
          </RowGroup>
        )}
      </SectionQuery>
      {role === 'teacher' && canPost && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={t('notice.new')}
          onPress={() => navigation.navigate('NoticeEditor')}
        />
      )}
    </Section>
  );
}

function NoticeRow({ notice }: { notice: NoticeSummary }) {
  const navigation = useNavigation();
  const dates = useDates();
  const { masjidName, timezone } = useMembership();
  return (
    <ListRow
      title={notice.title}
      subtitle={joinDetails(
        notice.className ?? masjidName,
        dates.formatDay(getLocalDate(notice.postedAt, timezone)),
      )}
      leading={
        <IconBox
          icon="bullhorn-outline"
          tone={notice.className ? 'primary' : 'info'}
        />
      }
      onPress={() =>
        navigation.navigate('NoticeDetail', { noticeId: notice.id })
      }
    />
  );
}
