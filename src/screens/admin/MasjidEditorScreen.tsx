import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { TimezoneField } from '../../components/office/TimezoneField';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useOfficeMutations } from '../../hooks/useOffice';
import { vMasjidSettings } from '../../services/generated/valibot.gen';
import { useMembership } from '../../store/AccountContext';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';

export function MasjidEditorScreen({
  navigation,
}: ScreenProps<'MasjidEditor'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { masjidName, timezone } = useMembership();
  const { updateMasjid } = useOfficeMutations();
  const form = useForm({
    resolver: valibotResolver(vMasjidSettings),
    defaultValues: { name: masjidName, timezone },
  });
  const submission = useFormSubmission(form, async body => {
    await updateMasjid({ body });
    showToast(t('common.saved'));
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t('office.links.MasjidEditor.title')}
      submission={submission}
      submitButton={{ label: t('common.save') }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('office.masjid.name')}
        icon="mosque-outline"
        autoCapitalize="words"
      />
      <TimezoneField control={form.control} />
    </FormScreen>
  );
}
