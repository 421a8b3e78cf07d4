import { Platform } from 'react-native';

import type { Tone } from '../../constants/theme';
import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { IconNote } from './IconNote';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

/** iOS ignores a picker, share sheet or dialog that is presented while a modal is being dismissed. */
const DISMISSAL_DELAY_MS = Platform.OS === 'ios' ? 300 : 0;

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps extends SheetProps {
  actions: SheetAction[];
  /** Disables every action, and says why. */
  disabledReason?: string;
}

/** A sheet that closes, and then runs the chosen action. */
export function ActionSheet({
  title,
  actions,
  disabledReason,
  onClose,
}: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {!!disabledReason && (
        <IconNote icon="information-outline" text={disabledReason} />
      )}
      <RowGroup>
        {actions.map(({ icon, label, description, tone, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            leading={<IconBox icon={icon} tone={tone} />}
            isDisabled={!!disabledReason}
            onPress={() => {
              onClose();
              setTimeout(onPress, DISMISSAL_DELAY_MS);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
