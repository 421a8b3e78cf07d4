import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';

const icons = {
  Members: 'account-group-outline',
  Invites: 'email-fast-outline',
  JoinLinks: 'link-variant',
  ImportLearners: 'file-table-outline',
  Classes: 'school-outline',
  DailyRegisters: 'clipboard-check-outline',
  Cancellations: 'calendar-remove-outline',
  Export: 'tray-arrow-down',
  MasjidEditor: 'mosque-outline',
} as const;

export function OfficeLinks({
  screens,
  tone,
}: {
  screens: (keyof typeof icons)[];
  tone: Tone;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {screens.map(screen => (
        <ListRow
          key={screen}
          title={t(`office.links.${screen}.title`)}
          subtitle={t(`office.links.${screen}.hint`)}
          leading={<IconBox icon={icons[screen]} tone={tone} />}
          onPress={() => navigation.dispatch(StackActions.push(screen))}
        />
      ))}
    </RowGroup>
  );
}
