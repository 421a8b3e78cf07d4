import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconNote } from '../../components/common/IconNote';
import { FormScreen } from '../../components/form/FormScreen';
import {
  FormTextField,
  getNextKeyProps,
} from '../../components/form/FormTextField';
import { FileField } from '../../components/resource/FileField';
import { TopicField } from '../../components/resource/TopicField';
import { useClass } from '../../hooks/useClasses';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSaveResource } from '../../hooks/useSaveResource';
import {
  buildResourceSchema,
  type ResourceValues,
} from '../../services/resourceForm';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';

const successMessageKeys = {
  create: 'resource.editor.created',
  details: 'common.saved',
  version: 'resource.editor.versionAdded',
} as const;

export function ResourceEditorScreen({
  route: { params: edit },
  navigation,
}: ScreenProps<'ResourceEditor'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { saveResource, uploadFraction, cancelUpload } = useSaveResource(edit);
  const { classId, kind, title, topic } =
    edit.mode === 'create' ? { ...edit, title: '', topic: '' } : edit.resource;
  const schoolClass = useClass(classId);
  const requiredKind = edit.mode === 'details' ? undefined : kind;

  const form = useForm<ResourceValues>({
    resolver: valibotResolver(buildResourceSchema(requiredKind)),
    defaultValues: { title, topic, file: null, url: '' },
  });
  const submission = useFormSubmission(form, async values => {
    await saveResource(values);
    showToast(t(successMessageKeys[edit.mode]));
    navigation.goBack();
  });

  return (
    <FormScreen
      title={
        edit.mode === 'create'
          ? t(`resource.add.${kind}`)
          : t(`resource.editor.${edit.mode}`)
      }
      subtitle={title || schoolClass?.name}
      submission={submission}
      cancelSend={cancelUpload}
      submitButton={{ icon: 'check', label: t('common.save') }}
    >
      {requiredKind === 'file' && (
        <FileField
          form={form}
          uploadFraction={submission.isSubmitting ? uploadFraction : undefined}
        />
      )}
      {requiredKind === 'link' && (
        <FormTextField
          control={form.control}
          name="url"
          label={t('resource.editor.url')}
          icon="link-variant"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...getNextKeyProps(() => form.setFocus('title'))}
        />
      )}
      {edit.mode === 'version' ? (
        <IconNote icon="history" text={t('resource.editor.versionHint')} />
      ) : (
        <>
          <FormTextField
            control={form.control}
            name="title"
            label={t('resource.editor.title')}
            {...getNextKeyProps(() => form.setFocus('topic'))}
          />
          <TopicField control={form.control} classId={classId} />
        </>
      )}
    </FormScreen>
  );
}
