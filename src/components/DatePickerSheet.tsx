import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { useServices } from '@hooks/useServices';
import type { DatePickerOptions, DialogDatePicker, InlineDatePicker } from '@platform/datePicker';
import { SPACING } from '@util/theme';

import Button from './Button';
import Sheet from './Sheet';
import SheetHeader from './SheetHeader';

interface DatePickerSheetProps extends DatePickerOptions {
    title: string;
    onSelect(date: Date): void;
    /** Called after onSelect, or alone when the user dismisses the picker. */
    onClose(): void;
}

/** The system's date picker, open for as long as it is mounted. */
export default function DatePickerSheet(props: DatePickerSheetProps): ReactElement {
    const { datePicker } = useServices().platform;
    return datePicker.presentation === 'dialog' ? (
        <SystemDialog {...props} picker={datePicker} />
    ) : (
        <CalendarSheet {...props} picker={datePicker} />
    );
}

function SystemDialog(props: DatePickerSheetProps & { picker: DialogDatePicker }): null {
    const { picker, mode, value, minimumDate, maximumDate, onSelect, onClose } = props;
    const openDialog = useEffectEvent(() =>
        picker
            .pickDate({ mode, value, minimumDate, maximumDate })
            .then((date) => date && onSelect(date))
            .catch((error: unknown) => console.warn('The date dialog failed', error))
            .finally(onClose),
    );
    useEffect(() => void openDialog(), []);
    return null;
}

function CalendarSheet(props: DatePickerSheetProps & { picker: InlineDatePicker }): ReactElement {
    const { picker, title, onSelect, onClose, ...options } = props;
    const colors = useColors();
    const [date, setDate] = useState(options.value);

    function confirmDate(): void {
        onSelect(date);
        onClose();
    }

    return (
        <Sheet onClose={onClose}>
            <SheetHeader title={title} onClose={onClose} />
            <View style={styles.content}>
                <picker.Calendar {...options} value={date} accentColor={colors.primary} onChange={setDate} />
                <Button label='Done' onPress={confirmDate} style={styles.button} />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    content: { alignItems: 'center', gap: SPACING.l, paddingHorizontal: SPACING.l },
    button: { alignSelf: 'stretch' },
});
