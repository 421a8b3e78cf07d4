import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { DateTimeDialog } from '../../components/common/DateTimeDialog';
import { IconButton } from '../../components/common/IconButton';
import { SkeletonRows } from '../../components/common/Skeleton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { RegisterAction } from '../../components/register/RegisterAction';
import { RegisterBanner } from '../../components/register/RegisterBanner';
import { RegisterCounts } from '../../components/register/RegisterCounts';
import { RegisterFooter } from '../../components/register/RegisterFooter';
import { RegisterList } from '../../components/register/RegisterList';
import { RosterAgeNote } from '../../components/register/RosterAgeNote';
import { useClass } from '../../hooks/useClasses';
import { useIsLargeText } from '../../hooks/useLayout';
import { useRegister } from '../../hooks/useRegister';
import { useRegisterEditor } from '../../hooks/useRegisterEditor';
import { useSession } from '../../hooks/useSessions';
import { joinDetails } from '../../i18n/formatText';
import { getAccessibleData } from '../../services/apiErrors';
import {
  getRegisterId,
  type RegisterKey,
} from '../../services/register/registerKey';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';

export function RegisterScreen({ route, navigation }: ScreenProps<'Register'>) {
  const { t } = useTranslation();
  const { classId, date } = route.params;
  const membershipId = useMembership().id;
  const registerKey = useMemo(
    () => ({ membershipId, classId, date }),
    [membershipId, classId, date],
  );
  const [isPickingDate, setIsPickingDate] = useState(false);
  return (
    <>
      <RegisterPage
        key={getRegisterId(registerKey)}
        registerKey={registerKey}
        onPickDate={() => setIsPickingDate(true)}
      />
      {isPickingDate && (
        <DateTimeDialog
          mode="date"
          label={t('register.anotherDate')}
          value={date}
          onSelect={selectedDate =>
            navigation.setParams({ date: selectedDate })
          }
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}

function RegisterPage({
  registerKey,
  onPickDate,
}: {
  registerKey: RegisterKey;
  onPickDate: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const isLargeText = useIsLargeText();
  const { classId, date } = registerKey;
  const className = useClass(classId)?.name ?? t('register.title');
  const session = useSession(registerKey);
  const query = useRegister(registerKey);
  const editor = useRegisterEditor(registerKey);
  const view = getAccessibleData(query);
  const isFuture = date > dates.today;

  // Under large text the counts and the banner scroll with the rows, to leave room for them.
  const counts = view && !isFuture && (
    <RegisterCounts registerKey={registerKey} entries={view.entries} />
  );
  const banner = view && (
    <RegisterBanner
      isFuture={isFuture}
      isSaved={view.isSaved}
      cancellationReason={session?.cancellationReason}
    />
  );

  return (
    <Screen
      title={className}
      subtitle={
        isLargeText
          ? dates.formatShortDate(date)
          : joinDetails(
              dates.formatDayWithDate(date),
              session && dates.formatTime(session.startsAt),
            )
      }
      background="surface"
      headerActions={
        <>
          {!!view?.registerTakenAt && (
            <IconButton
              icon="history"
              label={t('register.history.title')}
              onPress={() =>
                navigation.navigate('RegisterHistory', { classId, date })
              }
            />
          )}
          <IconButton
            icon="calendar-outline"
            label={t('register.anotherDate')}
            onPress={onPickDate}
          />
        </>
      }
      headerAccessory={!isLargeText && counts}
      actionBar={
        view && (
          <>
            <RosterAgeNote
              readAt={view.readAt}
              hasRefreshFailed={!!query.error}
            />
            <RegisterAction
              registerKey={registerKey}
              view={view}
              isFuture={isFuture}
              onSave={() => editor.saveRegister(view, className)}
            />
          </>
        )
      }
    >
      {editor.hasStorageFailed && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('register.storageFailed.title')}
          message={t('register.storageFailed.message')}
        />
      )}
      {!isLargeText && banner}
      <QueryContent
        query={query}
        skeleton={<SkeletonRows rowCount={9} />}
        refreshErrorBanner={null}
      >
        {register => (
          <RegisterList
            registerKey={registerKey}
            entries={register.entries}
            isFuture={isFuture}
            header={
              isLargeText ? (
                <>
                  {banner}
                  {counts}
                </>
              ) : null
            }
            footer={
              <RegisterFooter
                registerKey={registerKey}
                register={register}
                onDiscardDraft={editor.discardDraft}
              />
            }
            onSelectStatus={editor.setStatus}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
