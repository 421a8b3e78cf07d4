import { useTranslation } from 'react-i18next';

import { JoinForm } from '../../components/account/JoinForm';
import { ResetPasswordForm } from '../../components/account/ResetPasswordForm';
import {
  EmptyState,
  type EmptyStateProps,
} from '../../components/common/EmptyState';
import { SkeletonBlock, SkeletonRows } from '../../components/common/Skeleton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAppLink } from '../../hooks/useJoin';
import { getRefusal } from '../../services/apiErrors';
import type { ScreenProps } from '../../types/navigation';

const linkErrors = [
  { code: 'link_unknown', icon: 'link-variant-off' },
  { code: 'link_revoked', icon: 'link-variant-off' },
  { code: 'link_expired', icon: 'clock-alert-outline' },
  { code: 'link_used', icon: 'check-circle-outline' },
] as const;

/** Shows the form for an invite, a join link or a reset link, or says why the link does not work. */
export function AppLinkScreen({ navigation, route }: ScreenProps<'AppLink'>) {
  const { t } = useTranslation();
  const { code } = route.params;
  const query = useAppLink(code);
  const link = query.data;
  if (link?.reset) {
    return (
      <ResetPasswordForm key={code} code={code} email={link.reset.email} />
    );
  }
  if (link && link.join?.classes.length !== 0) {
    return <JoinForm key={code} code={code} link={link} />;
  }

  const linkError = linkErrors.find(
    error => error.code === getRefusal(query.error)?.code,
  );
  const renderExplanation = (props: EmptyStateProps) => (
    <ScrollBody>
      <EmptyState
        {...props}
        action={{
          label: t('join.paste.another'),
          variant: 'secondary',
          onPress: () => navigation.popTo('Join'),
        }}
      />
    </ScrollBody>
  );
  return (
    <Screen title={t('join.title')}>
      {linkError ? (
        renderExplanation({
          icon: linkError.icon,
          title: t(`join.errors.${linkError.code}`),
          message: t(`join.advice.${linkError.code}`),
        })
      ) : (
        <QueryContent
          query={query}
          skeleton={
            <>
              <SkeletonBlock height={112} />
              <SkeletonRows rowCount={3} />
            </>
          }
        >
          {() =>
            renderExplanation({
              icon: 'school-outline',
              title: t('join.noClasses.title'),
              message: t('join.noClasses.message'),
            })
          }
        </QueryContent>
      )}
    </Screen>
  );
}
