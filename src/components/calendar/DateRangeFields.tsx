import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeErrorCode } from '../../i18n/errorMessages';
import { FormDateTimeField } from '../form/FormDateTimeField';
import { Columns } from '../layout/Columns';

/** The `fromDate` and `toDate` of the enclosing `FormProvider`. A range of one day moves as a whole. */
export function DateRangeFields() {
  const { t } = useTranslation();
  const { control, setValue, setError, clearErrors } = useFormContext<{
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

  // This runs on each pick, because the field may have scrolled out of view by the time of sending.
  function validateToDate(nextToDate: string) {
    if (nextToDate < fromDate) {
      setError('toDate', { message: describeErrorCode('ends_before_start') });
    } else {
      clearErrors('toDate');
    }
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
        onValueChange={validateToDate}
      />
    </Columns>
  );
}
