import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { AddLearnersSheet } from '../office/AddLearnersSheet';

export function AddLearnersButton({ classId }: { classId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon="account-plus-outline"
        label={t('member.add.several')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AddLearnersSheet classId={classId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
