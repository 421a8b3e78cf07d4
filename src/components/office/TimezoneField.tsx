import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MasjidSettings } from '../../services/generated';
import { useNow } from '../../store/DatesContext';
import { getLocalTime } from '../../utils/dates';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { PickerField } from '../common/PickerField';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { getTimezoneCity, searchTimezones } from './timezones';

const MAX_RESULT_COUNT = 12;

export function TimezoneField({
  control,
}: {
  control: Control<MasjidSettings>;
}) {
  const { t } = useTranslation();
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'timezone' });
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PickerField
        label={t('office.masjid.timezone')}
        hint={t('office.masjid.timezoneHint', {
          time: getLocalTime(now, field.value),
        })}
        error={fieldState.error?.message}
        text={getTimezoneCity(field.value)}
        isPlaceholder={false}
        icon="earth"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TimezoneSheet
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

interface TimezoneSheetProps {
  value: string;
  onSelect: (timezone: string) => void;
  onClose: () => void;
}

function TimezoneSheet({ value, onSelect, onClose }: TimezoneSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [search, setSearch] = useState('');
  const timezones = search
    ? searchTimezones(search).slice(0, MAX_RESULT_COUNT)
    : [value];
  return (
    <Sheet title={t('office.masjid.timezone')} onClose={onClose}>
      <TextField
        label={t('office.masjid.city')}
        hint={t('office.masjid.cityHint')}
        error={timezones.length === 0 ? t('office.masjid.noCity') : undefined}
        icon="magnify"
        autoFocus
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      {timezones.length > 0 && (
        <RowGroup>
          {timezones.map(timezone => (
            <ChoiceRow
              key={timezone}
              role="radio"
              title={getTimezoneCity(timezone)}
              subtitle={getLocalTime(now, timezone)}
              isChecked={timezone === value}
              onPress={() => {
                onClose();
                onSelect(timezone);
              }}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
