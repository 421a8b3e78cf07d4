import { useTranslation } from 'react-i18next';

import { ClassRow } from '../../components/classes/ClassRow';
import { RowGroup } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { SkeletonBlock, SkeletonRows } from '../../components/common/Skeleton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { LearnerClasses } from '../../components/office/LearnerClasses';
import { MemberActions } from '../../components/office/MemberActions';
import { MemberFacts } from '../../components/office/MemberFacts';
import { MemberHero } from '../../components/office/MemberHero';
import { useClasses } from '../../hooks/useClasses';
import { useMember } from '../../hooks/useMembers';
import { getAccessibleData } from '../../services/apiErrors';
import type { MemberDetails } from '../../services/generated';
import type { ScreenProps } from '../../types/navigation';

export function MemberDetailScreen({
  route,
  navigation,
}: ScreenProps<'MemberDetail'>) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const query = useMember(memberId);
  return (
    <Screen
      title={t('member.details.title')}
      headerActions={
        getAccessibleData(query) && (
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('MemberEditor', { memberId })}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={104} />
            <SkeletonRows rowCount={3} />
          </>
        }
      >
        {member => (
          <ScrollBody onRefresh={query.refetch}>
            <MemberHero member={member} />
            <MemberFacts member={member} />
            {member.role === 'learner' ? (
              <LearnerClasses member={member} />
            ) : (
              <TaughtClasses member={member} />
            )}
            <MemberActions member={member} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}

function TaughtClasses({ member }: { member: MemberDetails }) {
  const { t } = useTranslation();
  const classes = useClasses().data?.filter(({ id }) =>
    member.taughtClassIds.includes(id),
  );
  return (
    !!classes?.length && (
      <Section title={t('classes.title')}>
        <RowGroup>
          {classes.map(schoolClass => (
            <ClassRow key={schoolClass.id} schoolClass={schoolClass} />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
