import type { ReactElement } from 'react';

import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import { useColors, useIsDarkTheme } from '@hooks/useColors';
import type { CalendarProps, DatePicker } from '@platform/datePicker';
import { INPUT_TEXT_STYLE, RADII, SIZES, SPACING } from '@util/theme';

const INPUTS = {
    date: { type: 'date', label: 'Date', pattern: 'yyyy-MM-dd' },
    datetime: { type: 'datetime-local', label: 'Date and time', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function createPreviewDatePicker(): DatePicker {
    return { presentation: 'inline', Calendar: DateInput };
}

function DateInput({ mode, value, minimumDate, maximumDate, accentColor, onChange }: CalendarProps): ReactElement {
    const { type, label, pattern } = INPUTS[mode];
    const colors = useColors();
    const colorScheme = useIsDarkTheme() ? 'dark' : 'light';
    return (
        <input
            required
            type={type}
            aria-label={label}
            defaultValue={format(value, pattern)}
            min={minimumDate && format(minimumDate, pattern)}
            max={maximumDate && format(maximumDate, pattern)}
            onChange={({ target }) => target.validity.valid && onChange(parse(target.value, pattern, value))}
            style={{
                ...INPUT_TEXT_STYLE,
                alignSelf: 'stretch',
                height: SIZES.control,
                paddingInline: SPACING.l,
                border: `2px solid ${accentColor}`,
                borderRadius: RADII.control,
                background: colors.subtle,
                color: colors.text,
                colorScheme,
            }}
        />
    );
}
