import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  pickResourceFile,
  removeExtension,
  type ResourceValues,
} from '../../services/resourceForm';
import { usePlatform } from '../../store/ServicesContext';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { FieldFrame } from '../common/FieldFrame';
import { UploadProgress } from '../media/UploadProgress';
import { ResourceIcon } from './ResourceIcon';
import { formatFileSize } from './resourceTypes';

interface FileFieldProps {
  form: UseFormReturn<ResourceValues>;
  /** Undefined unless the file is being sent. */
  uploadFraction: number | undefined;
}

/** Picks the form's file, and offers its name as the title. */
export function FileField({ form, uploadFraction }: FileFieldProps) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const [isPicking, setIsPicking] = useState(false);
  const {
    field: { value: file },
    fieldState,
  } = useController({ control: form.control, name: 'file' });

  async function chooseFile() {
    setIsPicking(true);
    try {
      const pickedFile = await pickResourceFile(platform);
      if (pickedFile) {
        const options = { shouldDirty: true, shouldValidate: true };
        form.setValue('file', pickedFile, options);
        const title = form.getValues('title');
        if (!title || title === removeExtension(file?.name ?? '')) {
          form.setValue('title', removeExtension(pickedFile.name), options);
        }
      }
    } catch {
      form.setError('file', { message: t('resource.editor.unreadable') });
    }
    setIsPicking(false);
  }

  return (
    <FieldFrame
      label={t('resource.types.file')}
      error={fieldState.error?.message}
    >
      <Card>
        <CardHeader
          title={file?.name ?? t('resource.editor.noFile')}
          subtitle={
            file?.size
              ? formatFileSize(t, file.size)
              : t('resource.editor.sizeHint')
          }
          leading={<ResourceIcon mime={file?.type ?? ''} />}
        />
        {uploadFraction === undefined ? (
          <Button
            isCompact
            variant="secondary"
            icon="paperclip"
            label={t(
              file
                ? 'resource.editor.replaceFile'
                : 'resource.editor.chooseFile',
            )}
            isBusy={isPicking}
            onPress={() => void chooseFile()}
          />
        ) : (
          <UploadProgress fraction={uploadFraction} />
        )}
      </Card>
    </FieldFrame>
  );
}
