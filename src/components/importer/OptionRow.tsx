import { useState } from 'react';

import { Icon } from '../common/Icon';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { type Option, OptionSheet } from '../common/OptionSheet';

interface OptionRowProps<Value> extends Omit<ListRowProps, 'onPress'> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A row that opens a sheet of `options` under its own title. */
export function OptionRow<Value extends string | number>({
  options,
  value,
  onSelect,
  ...rowProps
}: OptionRowProps<Value>) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        trailing={<Icon name="chevron-down" color="textMuted" />}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionSheet
          title={rowProps.title}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
