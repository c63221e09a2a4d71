import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { CalendarProps, DatePicker, DatePickerOptions } from '../datePicker';

export function createNativeDatePicker(): DatePicker {
    return Platform.OS === 'android'
        ? { presentation: 'dialog', pickDate: pickAndroidDate }
        : { presentation: 'inline', Calendar: IosCalendar };
}

/** Android has no dialog for both date and time, so the time dialog follows the date dialog. */
async function pickAndroidDate({ mode, ...options }: DatePickerOptions): Promise<Date | null> {
    const date = await openAndroidDialog('date', options);
    return date && mode === 'datetime' ? openAndroidDialog('time', { value: date }) : date;
}

function openAndroidDialog(mode: 'date' | 'time', options: Omit<DatePickerOptions, 'mode'>): Promise<Date | null> {
    return new Promise((resolve, reject) => {
        DateTimePickerAndroid.open({
            ...options,
            mode,
            is24Hour: true,
            onValueChange: (_, date) => resolve(date),
            onDismiss: () => resolve(null),
            onError: reject,
        });
    });
}

function IosCalendar({ onChange, ...pickerProps }: CalendarProps): ReactElement {
    return <DateTimePicker {...pickerProps} display='inline' onValueChange={(_, date) => onChange(date)} />;
}
