import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const icons = {
  radio: { checked: 'check-circle', unchecked: 'circle-outline' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

export function ChoiceRow(
  props: ListRowProps & { role: keyof typeof icons; isChecked: boolean },
) {
  const { checked, unchecked } = icons[props.role];
  const indicator = props.isChecked ? (
    <Icon name={checked} color="primary" size={24} />
  ) : (
    <Icon name={unchecked} color="borderStrong" size={24} />
  );
  return <ListRow {...props} trailing={indicator} />;
}
