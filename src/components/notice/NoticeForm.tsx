import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import { useNoticeMutations } from '../../hooks/useNotices';
import type { NewNotice, Notice } from '../../services/generated';
import { vNoticeText } from '../../services/generated/valibot.gen';
import { useMembership } from '../../store/AccountContext';
import { useToast } from '../../store/ToastContext';
import { useClassOptions } from '../classes/useClassOptions';
import { FormScreen } from '../form/FormScreen';
import { FormSelectField } from '../form/FormSelectField';
import { FormTextField, getNextKeyProps } from '../form/FormTextField';
import { AudiencePill } from './AudiencePill';

/** Any other audience is a class's id. */
const MASJID_AUDIENCE = 'masjid';

const vNoticeForm = v.object({
  audience: v.pipe(v.string(), v.nonEmpty()),
  ...vNoticeText.entries,
});

interface NoticeFormProps {
  /** The notice to edit, whose audience is fixed. Without it the form posts a new one. */
  notice?: Notice;
  initialValues?: Partial<NewNotice>;
}

export function NoticeForm({
  notice,
  initialValues = notice,
}: NoticeFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const newId = useNewRecordId();
  const { createNotice, updateNotice } = useNoticeMutations();
  const { options, defaultAudience } = useAudiences();
  const form = useForm({
    resolver: valibotResolver(vNoticeForm),
    defaultValues: {
      audience: notice
        ? (notice.classId ?? MASJID_AUDIENCE)
        : (initialValues?.classId ?? defaultAudience),
      title: initialValues?.title ?? '',
      body: initialValues?.body ?? '',
    },
  });
  const submission = useFormSubmission(form, async ({ audience, ...text }) => {
    if (notice) {
      await updateNotice({ path: { noticeId: notice.id }, body: text });
    } else {
      const classId = audience === MASJID_AUDIENCE ? undefined : audience;
      await createNotice({ body: { id: newId, classId, ...text } });
    }
    showToast(t(notice ? 'common.saved' : 'notice.posted'));
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t(notice ? 'notice.edit' : 'notice.new')}
      submission={submission}
      submitButton={
        notice
          ? { label: t('common.save'), icon: 'check' }
          : { label: t('notice.post'), icon: 'bullhorn-outline' }
      }
    >
      {notice ? (
        <AudiencePill className={notice.className} />
      ) : (
        <FormSelectField
          control={form.control}
          name="audience"
          label={t('notice.fields.audience')}
          options={options}
        />
      )}
      <FormTextField
        control={form.control}
        name="title"
        label={t('notice.fields.title')}
        {...getNextKeyProps(() => form.setFocus('body'))}
      />
      <FormTextField
        multiline
        control={form.control}
        name="body"
        label={t('notice.fields.body')}
        hint={t(notice ? 'notice.editHint' : 'notice.postHint')}
      />
    </FormScreen>
  );
}

/** A teacher of several classes gets no default, so that a notice cannot reach the wrong one unchosen. */
function useAudiences() {
  const { t } = useTranslation();
  const isAdmin = useMembership().role === 'admin';
  const classOptions = useClassOptions();
  const options = isAdmin
    ? [
        { value: MASJID_AUDIENCE, label: t('notice.wholeMasjid') },
        ...classOptions,
      ]
    : classOptions;
  const defaultOption =
    isAdmin || options.length === 1 ? options[0] : undefined;
  return { options, defaultAudience: defaultOption?.value ?? '' };
}
