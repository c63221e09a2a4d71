import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') {
    const button = await screen.findByRole(role, { name });
    await act(async () => void fireEvent.press(button));
}
