import type { DatePickerOptions } from '@platform/datePicker';

/** A dialog that records its options and answers with state.pickedDate. Null stands for a dismissal. */
export function createFakeDatePicker() {
    const state = { pickedDate: null as Date | null, requests: [] as DatePickerOptions[] };
    return {
        state,
        presentation: 'dialog' as const,
        async pickDate(options: DatePickerOptions) {
            state.requests.push(options);
            return state.pickedDate;
        },
    };
}
