import { Platform } from 'react-native';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import type { DialogDatePicker, InlineDatePicker } from '../datePicker';
import { createNativeDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date('2026-08-10T17:00');
const PICKED_DAY = new Date('2026-08-12T17:00');
const PICKED_TIME = new Date('2026-08-12T08:30');

const openDialog = DateTimePickerAndroid.open as jest.Mock;

/** Each of answers is the result of one dialog. Null dismisses it. */
function createAndroidPicker(...answers: (Date | null)[]) {
    jest.replaceProperty(Platform, 'OS', 'android');
    openDialog.mockReset().mockImplementation(({ onValueChange, onDismiss }) => {
        const answer = answers.shift();
        return answer ? onValueChange({}, answer) : onDismiss();
    });
    return createNativeDatePicker() as DialogDatePicker;
}

afterEach(() => jest.restoreAllMocks());

test('Android asks for the date and then for the time on that date', async () => {
    const picker = createAndroidPicker(PICKED_DAY, PICKED_TIME);

    expect(await picker.pickDate({ mode: 'datetime', value: INITIAL_DATE })).toBe(PICKED_TIME);
    expect(openDialog.mock.calls).toMatchObject([
        [{ mode: 'date', value: INITIAL_DATE }],
        [{ mode: 'time', value: PICKED_DAY }],
    ]);
});

test('Android opens one dialog with the limits for a date', async () => {
    const options = { mode: 'date', value: INITIAL_DATE, maximumDate: PICKED_DAY } as const;

    expect(await createAndroidPicker(PICKED_DAY).pickDate(options)).toBe(PICKED_DAY);
    expect(openDialog.mock.calls).toMatchObject([[options]]);
});

test('dismissing the time dialog on Android picks nothing', async () => {
    const picker = createAndroidPicker(PICKED_DAY, null);

    expect(await picker.pickDate({ mode: 'datetime', value: INITIAL_DATE })).toBeNull();
});

test('iOS embeds a calendar that reports each change', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { Calendar } = createNativeDatePicker() as InlineDatePicker;
    const onChange = jest.fn();
    render(<Calendar mode='datetime' value={INITIAL_DATE} accentColor='#17693F' onChange={onChange} />);

    fireEvent(screen.root, 'valueChange', {}, PICKED_TIME);

    expect(screen.root.props).toMatchObject({ mode: 'datetime', display: 'inline', value: INITIAL_DATE });
    expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
});
