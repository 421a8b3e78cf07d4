import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { type JoinFormValues, useJoin, vJoinForm } from '../../hooks/useJoin';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import { joinDetails } from '../../i18n/formatText';
import type { AppLink } from '../../services/generated';
import { useServices } from '../../store/ServicesContext';
import { useToast } from '../../store/ToastContext';
import { AppText } from '../common/AppText';
import { HeroPanel } from '../common/HeroPanel';
import { Pill } from '../common/Pill';
import { FormScreen } from '../form/FormScreen';
import { Section } from '../layout/Section';
import { IntroCard } from './IntroCard';
import { JoinCredentialFields } from './JoinCredentialFields';
import { JoinEnrolmentFields } from './JoinEnrolmentFields';

/** Redeems an invite or a join link, signed in or not. */
export function JoinForm({
  code,
  link: { invite, join },
}: {
  code: string;
  link: AppLink;
}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const account = useServices().auth.getSignedInState()?.account;
  const redeemLink = useJoin(code);
  const enrolmentId = useNewRecordId();
  const newLearnerId = useNewRecordId();
  const kind = invite ? 'invite' : 'enrolment';
  const masjidName = (invite ?? join)?.masjidName ?? '';
  const form = useForm<JoinFormValues>({
    resolver: valibotResolver(vJoinForm),
    defaultValues: {
      ...(!account && { email: invite?.email ?? '', password: '' }),
      ...(join && {
        enrolment: {
          id: enrolmentId,
          learnerId: newLearnerId,
          displayName: '',
          guardianContact: '',
          classId: join.classes.length === 1 ? join.classes[0]?.id : '',
        },
      }),
    },
  });
  const submission = useFormSubmission(form, async values => {
    await redeemLink(values);
    showToast(t(`join.${kind}.done`, { masjidName }));
  });

  return (
    <FormScreen
      title={t(`join.${kind}.title`)}
      submission={submission}
      submitButton={{ label: t(`join.${kind}.submit`) }}
    >
      <HeroPanel style={styles.hero}>
        <AppText color="onHeroMuted">{t(`join.${kind}.caption`)}</AppText>
        <AppText variant="display" color="onHero" role="heading">
          {masjidName}
        </AppText>
        {invite && (
          <Pill
            tone="onHero"
            icon="account-outline"
            label={joinDetails(
              invite.displayName,
              t(`common.roles.${invite.role}`),
            )}
            style={styles.invitee}
          />
        )}
      </HeroPanel>
      {join && (
        <JoinEnrolmentFields
          form={form}
          link={join}
          memberships={account?.memberships ?? []}
          newLearnerId={newLearnerId}
        />
      )}
      <Section title={t('join.login.title')}>
        {account ? (
          <IntroCard
            icon="account-check-outline"
            title={account.email}
            message={t('join.login.signedInHint')}
          />
        ) : (
          <JoinCredentialFields
            form={form}
            invite={invite}
            onSubmit={submission.submit}
          />
        )}
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 0 },
  invitee: { alignSelf: 'flex-start', marginTop: spacing.md },
});
