import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { formatCalendarDate, formatDate } from '@/utils/formatDate';

import { PickerField, type PickerFieldProps } from './PickerField';
import { Sheet } from './Sheet';
import { useDisclosure } from './useDisclosure';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

/** `value`, `minDate` and `maxDate` are calendar dates in the form YYYY-MM-DD. */
export type DateFieldProps = PickerFieldProps & {
  value: string | null | undefined;
  onChange: (value: string) => void;
  minDate?: string;
  maxDate?: string;
};

function parseOptionalDate(calendarDate: string | null | undefined): Date | undefined {
  return calendarDate ? parseISO(calendarDate) : undefined;
}

export function DateField({ value, onChange, minDate, maxDate, ...fieldProps }: DateFieldProps) {
  const sheet = useDisclosure();

  function selectDate({ date }: { date: Date | undefined }) {
    sheet.close();
    if (date) onChange(formatCalendarDate(date));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={value ? formatDate(value) : undefined}
        onPress={sheet.open}
      />
      <Sheet isFlush isOpen={sheet.isOpen} onClose={sheet.close} title={fieldProps.label}>
        <View className="h-[440px] w-full max-w-[400px] shrink self-center px-2">
          <Calendar
            mode="single"
            locale={LOCALE}
            startWeekOnMonday
            date={parseOptionalDate(value)}
            validRange={{ startDate: parseOptionalDate(minDate), endDate: parseOptionalDate(maxDate) }}
            onChange={selectDate}
          />
        </View>
      </Sheet>
    </>
  );
}
