import { useTranslation } from 'react-i18next';

import { ClassActions } from '../../components/classes/ClassActions';
import { describeSchedule } from '../../components/classes/ClassRow';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import {
  QueryContent,
  UnavailablePage,
} from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useClasses } from '../../hooks/useClasses';
import { useClassTabs } from '../../navigation/RoutesContext';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';

export function ClassDetailScreen({
  route,
  navigation,
}: ScreenProps<'ClassDetail'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const isAdmin = useMembership().role === 'admin';
  const { classId } = route.params;
  const query = useClasses();
  const schoolClass = query.data?.find(({ id }) => id === classId);
  const tabs = useClassTabs();
  const selectedTab =
    tabs.find(({ name }) => name === route.params.tab) ?? tabs[0];

  return (
    <Screen
      title={schoolClass?.name ?? t('classes.title')}
      subtitle={
        schoolClass?.isArchived
          ? t('classes.archivedClass')
          : schoolClass && describeSchedule(dates, schoolClass)
      }
      headerActions={
        isAdmin && schoolClass && <ClassActions schoolClass={schoolClass} />
      }
      headerAccessory={
        schoolClass &&
        selectedTab && (
          <SegmentedControl
            options={tabs.map(({ name, labelKey }) => ({
              value: name,
              label: t(labelKey),
            }))}
            value={selectedTab.name}
            onChange={tab => navigation.setParams({ tab })}
          />
        )
      }
    >
      <QueryContent query={query} refreshErrorBanner={null}>
        {() =>
          schoolClass && selectedTab ? (
            <selectedTab.component classId={classId} />
          ) : (
            <UnavailablePage message={t('common.errors.not_found')} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
