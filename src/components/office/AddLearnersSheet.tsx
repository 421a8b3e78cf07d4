import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../common/ActionSheet';

/** The ways to add learners, to `classId` if it is given. */
export function AddLearnersSheet({
  classId,
  onClose,
}: {
  classId?: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions: SheetAction[] = [
    {
      icon: 'account-plus-outline',
      label: t('member.add.byName'),
      onPress: () =>
        navigation.navigate('NewLearner', classId ? { classId } : undefined),
    },
    {
      icon: 'file-table-outline',
      label: t('member.add.byImport'),
      onPress: () => navigation.navigate('ImportLearners'),
    },
    {
      icon: 'link-variant',
      label: t('member.add.byLink'),
      onPress: () => navigation.navigate('JoinLinks'),
    },
  ];
  if (classId) {
    actions.unshift({
      icon: 'account-search-outline',
      label: t('member.add.existing'),
      onPress: () => navigation.navigate('LearnerPicker', { classId }),
    });
  }
  return (
    <ActionSheet
      title={t('member.add.several')}
      actions={actions}
      onClose={onClose}
    />
  );
}
