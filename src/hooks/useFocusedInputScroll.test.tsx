import { DeviceEventEmitter, type ScrollView, TextInput } from 'react-native';

import { renderHook } from '@testing-library/react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

function createMeasurableView(top: number, height: number) {
    return { measureInWindow: (callback: (...frame: number[]) => void) => callback(0, top, 360, height) };
}

/** Opens the keyboard for an input of height 48 in a ScrollView that spans 100 to 400. Returns the scrollTo mock. */
function openKeyboard({ inputTop, isDescendant = true }: { inputTop: number; isDescendant?: boolean }) {
    const scrollTo = jest.fn();
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(createMeasurableView(inputTop, 48) as never);
    const { result } = renderHook(useFocusedInputScroll);
    result.current.ref.current = {
        scrollTo,
        getNativeScrollRef: () => ({ ...createMeasurableView(100, 300), contains: () => isDescendant }),
    } as unknown as ScrollView;
    DeviceEventEmitter.emit('keyboardDidShow', {});
    return scrollTo;
}

test('an input behind the keyboard is scrolled into view with room for its button', () => {
    expect(openKeyboard({ inputTop: 500 })).toHaveBeenCalledWith({ y: 232 });
});

test('an input of another screen causes no scroll', () => {
    expect(openKeyboard({ inputTop: 500, isDescendant: false })).not.toHaveBeenCalled();
});

test('a visible input is not scrolled', () => {
    expect(openKeyboard({ inputTop: 200 })).not.toHaveBeenCalled();
});
