import type { DatePicker } from '@platform/datePicker';

export function createPreviewDatePicker(): DatePicker {
    return {};
}
