import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton, type IconButtonProps } from './IconButton';

interface ActionMenuProps extends Partial<Omit<IconButtonProps, 'onPress'>> {
  title: string;
  actions: (SheetAction | false)[];
}

/** A button, by default three dots, that opens a sheet of `actions`. They are disabled offline. */
export function ActionMenu({
  title,
  actions,
  ...buttonProps
}: ActionMenuProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        {...buttonProps}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          actions={actions.filter(action => !!action)}
          disabledReason={
            isOnline ? undefined : t('common.offline.actionDisabled')
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
