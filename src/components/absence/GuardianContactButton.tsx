import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../store/ServicesContext';
import { useToast } from '../../store/ToastContext';
import {
  type ContactAddress,
  isolatePhoneNumbers,
  parseGuardianContact,
} from '../../utils/guardianContact';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Sheet, type SheetProps } from '../common/Sheet';

const schemesByKind = { phone: ['tel', 'sms'], email: ['mailto'] } as const;

const icons = {
  tel: 'phone-outline',
  sms: 'message-text-outline',
  mailto: 'email-outline',
} as const;

/** Offers to call or write to each address in `contact`. It renders nothing for an empty one. */
export function GuardianContactButton({
  name,
  contact,
}: {
  name: string;
  contact: string;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!contact) {
    return null;
  }
  const isEmail = parseGuardianContact(contact)[0]?.kind === 'email';
  return (
    <>
      <IconButton
        icon={isEmail ? icons.mailto : icons.tel}
        label={t('absence.guardian.contact', { name })}
        color="primary"
        background="primaryTint"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ContactSheet
          title={name}
          contact={contact}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ContactSheet({
  contact,
  ...sheetProps
}: SheetProps & { contact: string }) {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const showToast = useToast();

  function listActions({
    kind,
    address,
    description,
  }: ContactAddress): SheetAction[] {
    // Encoding stops an address from adding mailto parameters.
    const target = address.replace(/[^+@]+/g, encodeURIComponent);
    return schemesByKind[kind].map(scheme => ({
      icon: icons[scheme],
      label: t(`absence.guardian.actions.${scheme}`, {
        address: isolatePhoneNumbers(address),
      }),
      description,
      onPress: () =>
        void links
          .openUrl(`${scheme}:${target}`)
          .catch(() => showToast(t('absence.guardian.noApp'), 'danger')),
    }));
  }

  const actions = parseGuardianContact(contact).flatMap(listActions);
  return actions.length > 0 ? (
    <ActionSheet {...sheetProps} actions={actions} />
  ) : (
    <Sheet {...sheetProps}>
      <AppText selectable>{contact}</AppText>
    </Sheet>
  );
}
