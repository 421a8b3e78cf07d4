import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/formatText';
import { useAccount } from '../../store/AccountContext';
import { Avatar } from '../common/Avatar';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { ListRow } from '../common/ListRow';

interface MembershipListProps {
  selectedId?: string;
  /** Makes the rows radio buttons. */
  onSelect?: (membershipId: string) => void;
}

export function MembershipList({ selectedId, onSelect }: MembershipListProps) {
  const { t } = useTranslation();
  const { memberships } = useAccount();
  return (
    <RowGroup>
      {memberships.map(({ id, displayName, role, masjidName }) => {
        const row = {
          title: displayName,
          subtitle: joinDetails(t(`common.roles.${role}`), masjidName),
          leading: <Avatar name={displayName} />,
        };
        return onSelect ? (
          <ChoiceRow
            key={id}
            {...row}
            role="radio"
            isChecked={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ) : (
          <ListRow key={id} {...row} />
        );
      })}
    </RowGroup>
  );
}
