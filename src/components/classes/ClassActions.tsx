import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useClassMutations } from '../../hooks/useClasses';
import type { SchoolClass } from '../../services/generated';
import { ActionMenu } from '../common/ActionMenu';
import { type SheetAction } from '../common/ActionSheet';

/** An admin's buttons in the header of a class. */
export function ClassActions({ schoolClass }: { schoolClass: SchoolClass }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { archiveClass, restoreClass, deleteClass } = useClassMutations();
  const { runAction, isBusy } = useAction();
  const { id: classId, name, isArchived } = schoolClass;

  const editAction: SheetAction = {
    icon: 'pencil-outline',
    label: t('classes.form.edit.title'),
    description: t('classes.editHint'),
    onPress: () => navigation.navigate('ClassEditor', { classId }),
  };
  const archiveAction: SheetAction = {
    icon: 'archive-outline',
    label: t('classes.archive.action'),
    tone: 'warning',
    onPress: () =>
      runAction({
        confirmation: {
          icon: 'archive-outline',
          title: t('classes.archive.title', { name }),
          message: t('classes.archive.message'),
          confirmLabel: t('classes.archive.action'),
        },
        sendRequest: () => archiveClass({ path: { classId } }),
        successMessage: t('classes.archive.done'),
      }),
  };
  const restoreAction: SheetAction = {
    icon: 'archive-arrow-up-outline',
    label: t('classes.restore.action'),
    tone: 'success',
    onPress: () =>
      runAction({
        sendRequest: () => restoreClass({ path: { classId } }),
        successMessage: t('classes.restore.done'),
      }),
  };
  const deleteAction: SheetAction = {
    icon: 'trash-can-outline',
    label: t('classes.delete.action'),
    description: t('classes.delete.hint'),
    tone: 'danger',
    onPress: () =>
      runAction({
        confirmation: {
          icon: 'trash-can-outline',
          title: t('classes.delete.title', { name }),
          message: t('classes.delete.message'),
          confirmLabel: t('common.delete'),
          isDestructive: true,
        },
        sendRequest: () => deleteClass({ path: { classId } }),
        successMessage: t('classes.delete.done'),
        onSuccess: () => navigation.goBack(),
      }),
  };

  return (
    <ActionMenu
      title={name}
      actions={[
        editAction,
        isArchived ? restoreAction : archiveAction,
        deleteAction,
      ]}
      isDisabled={isBusy}
    />
  );
}
