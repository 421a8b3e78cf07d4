import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MemberInput } from '../../services/generated';
import { FormTextField, getNextKeyProps } from '../form/FormTextField';

/** The name and, for a learner, the guardian contact of the enclosing `FormProvider`. */
export function MemberFields({
  isLearner,
  isNew,
}: {
  isLearner: boolean;
  isNew?: boolean;
}) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<MemberInput>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('member.form.name')}
        hint={isNew ? t('member.add.nameHint') : undefined}
        icon="account-outline"
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
        {...(isLearner && getNextKeyProps(() => setFocus('guardianContact')))}
      />
      {isLearner && (
        <FormTextField
          control={control}
          name="guardianContact"
          label={t('member.form.guardianContact')}
          hint={t('member.form.guardianContactHint')}
          icon="phone-outline"
        />
      )}
    </>
  );
}
