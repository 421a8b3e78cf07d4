import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateTimeField } from '../form/FormDateTimeField';
import { Columns } from '../layout/Columns';

/** The `fromDate` and `toDate` of the enclosing `FormProvider`. A range of one day moves as a whole. */
export function DateRangeFields() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<{
    fromDate: string;
    toDate: string;
  }>();
  const [fromDate, toDate] = useWatch({
    control,
    name: ['fromDate', 'toDate'],
  });

  function updateToDate(nextFromDate: string) {
    const isOneDay = fromDate === toDate || nextFromDate > toDate;
    setValue('toDate', isOneDay ? nextFromDate : toDate, {
      shouldValidate: true,
    });
  }

  return (
    <Columns>
      <FormDateTimeField
        control={control}
        name="fromDate"
        mode="date"
        label={t('calendar.firstDay')}
        onValueChange={updateToDate}
      />
      <FormDateTimeField
        control={control}
        name="toDate"
        mode="date"
        label={t('calendar.lastDay')}
      />
    </Columns>
  );
}
