import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useClass } from '../../hooks/useClasses';
import { useEnrolmentMutations } from '../../hooks/useEnrolments';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PendingEnrolment } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { isolatePhoneNumbers } from '../../utils/guardianContact';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { TextButton } from '../common/TextButton';
import { OfflineNote } from '../form/SubmitButton';
import { Columns } from '../layout/Columns';

export function PendingEnrolmentCard({
  enrolment,
}: {
  enrolment: PendingEnrolment;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const {
    id: enrolmentId,
    displayName,
    loginEmail,
    guardianContact,
  } = enrolment;
  const isClassArchived = useClass(enrolment.classId)?.isArchived;
  return (
    <>
      <ListRow
        title={displayName}
        subtitle={dates.formatInstant(enrolment.requestedAt)}
        leading={<Avatar name={displayName} size={44} />}
        pill={{ label: enrolment.className, icon: 'school-outline' }}
      />
      <View style={styles.body}>
        <ContactLine icon="email-outline" text={loginEmail} />
        <ContactLine
          icon="phone-outline"
          text={isolatePhoneNumbers(guardianContact)}
        />
        {enrolment.isNewLearner && enrolment.hasDuplicateName && (
          <Banner
            isInset
            tone="warning"
            icon="account-multiple-outline"
            title={t('member.requests.duplicateName')}
          />
        )}
        {isClassArchived && (
          <Banner
            isInset
            tone="warning"
            icon="archive-outline"
            title={t('member.errors.enrolment_class_archived')}
            onPress={() =>
              navigation.navigate('ClassDetail', { classId: enrolment.classId })
            }
          />
        )}
        <DecisionButtons enrolment={enrolment} canApprove={!isClassArchived} />
        {enrolment.isNewLearner && !!loginEmail && (
          <TextButton
            label={t('member.existing.action')}
            onPress={() =>
              navigation.navigate('ExistingLearnerPicker', {
                enrolmentId,
                requesterId: enrolment.learnerId,
                displayName,
                loginEmail,
              })
            }
            style={styles.existingLearner}
          />
        )}
      </View>
    </>
  );
}

function ContactLine({
  icon,
  text,
}: {
  icon: IconName;
  text: string | undefined;
}) {
  return (
    !!text && (
      <View style={styles.contact}>
        <Icon name={icon} color="textMuted" size={18} />
        <AppText
          variant="caption"
          color="textMuted"
          selectable
          style={styles.contactText}
        >
          {text}
        </AppText>
      </View>
    )
  );
}

function DecisionButtons({
  enrolment,
  canApprove,
}: {
  enrolment: PendingEnrolment;
  canApprove: boolean;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { approveEnrolment, declineEnrolment } = useEnrolmentMutations();
  const approval = useAction();
  const decline = useAction();
  const path = { enrolmentId: enrolment.id };

  function approveRequest() {
    approval.runAction({
      sendRequest: () => approveEnrolment({ path, body: {} }),
      successMessage: t('member.requests.approved'),
    });
  }

  function declineRequest() {
    decline.runAction({
      confirmation: {
        icon: 'account-cancel-outline',
        title: t('member.requests.declineTitle'),
        message: t('member.requests.declineMessage', {
          name: enrolment.displayName,
          className: enrolment.className,
        }),
        confirmLabel: t('member.requests.decline'),
        isDestructive: true,
      },
      sendRequest: () => declineEnrolment({ path }),
      successMessage: t('member.requests.declined'),
    });
  }

  return (
    <View style={styles.decision}>
      <OfflineNote />
      <Columns>
        <Button
          isCompact
          variant="dangerSecondary"
          label={t('member.requests.decline')}
          isBusy={decline.isBusy}
          isDisabled={!isOnline}
          onPress={declineRequest}
        />
        <Button
          isCompact
          label={t('member.requests.approve')}
          isBusy={approval.isBusy}
          isDisabled={!isOnline || !canApprove}
          onPress={approveRequest}
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  contact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  contactText: { flex: 1, minWidth: 0 },
  decision: { gap: spacing.sm, marginTop: spacing.xs },
  existingLearner: { alignSelf: 'center', marginBottom: -spacing.sm },
});
