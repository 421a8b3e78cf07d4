import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClasses } from '../../hooks/useClasses';
import { useDueHomework } from '../../hooks/useHomework';
import { useMembership } from '../../store/AccountContext';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { Section } from '../layout/Section';
import { SectionQuery } from '../layout/SectionQuery';
import { HomeworkRow } from './HomeworkRow';

export function DueHomeworkSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDueHomework();
  const isStaff = useMembership().role !== 'learner';
  const openList = () => navigation.navigate('HomeworkList');
  if (useClasses().data?.length === 0) {
    return null;
  }
  return (
    <Section
      title={t(isStaff ? 'homework.home.staffTitle' : 'homework.title')}
      action={{
        label: t('common.seeAll'),
        onPress: openList,
      }}
    >
      <SectionQuery query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map(homework => (
              <HomeworkRow
                key={homework.id}
                homework={homework}
                showsClass={isStaff}
              />
            ))}
            {items.length === 0 && (
              <ListRow
                title={t('homework.home.nothingDue')}
                leading={<IconBox icon="check" tone="success" />}
                onPress={openList}
              />
            )}
          </RowGroup>
        )}
      </SectionQuery>
    </Section>
  );
}
