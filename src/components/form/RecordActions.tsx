import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { ActionMenu } from '../common/ActionMenu';

interface RecordActionsProps {
  title: string;
  editLabel: string;
  /** Names what the deletion loses. */
  deletionMessage: string;
  onEdit: () => void;
  deleteRecord: () => Promise<unknown>;
}

/** A header button that offers to edit the screen's record, or to delete it and go back. */
export function RecordActions({
  title,
  editLabel,
  deletionMessage,
  onEdit,
  deleteRecord,
}: RecordActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isBusy } = useAction();

  const confirmDeletion = () =>
    runAction({
      confirmation: {
        icon: 'trash-can-outline',
        title: t('common.deletion.title', { title }),
        message: deletionMessage,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      sendRequest: deleteRecord,
      successMessage: t('common.deletion.done'),
      onSuccess: () => navigation.goBack(),
    });

  return (
    <ActionMenu
      title={title}
      actions={[
        { icon: 'pencil-outline', label: editLabel, onPress: onEdit },
        {
          icon: 'trash-can-outline',
          tone: 'danger',
          label: t('common.delete'),
          onPress: confirmDeletion,
        },
      ]}
      isDisabled={isBusy}
    />
  );
}
