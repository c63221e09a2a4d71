import type { ComponentType } from 'react';

export interface DatePickerOptions {
    mode: 'date' | 'datetime';
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
}

export interface CalendarProps extends DatePickerOptions {
    accentColor: string;
    onChange(date: Date): void;
}

/** A picker that the system presents in a dialog of its own. */
export interface DialogDatePicker {
    presentation: 'dialog';
    /** Resolves to null if the user dismisses the dialog. */
    pickDate(options: DatePickerOptions): Promise<Date | null>;
}

/** A picker that the app embeds in a view. */
export interface InlineDatePicker {
    presentation: 'inline';
    Calendar: ComponentType<CalendarProps>;
}

/** Screens use it through the DatePickerSheet component, which handles both presentations. */
export type DatePicker = DialogDatePicker | InlineDatePicker;
