import { useIsFocused } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';

import PhotoViewer from './PhotoViewer';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('./photoViewer/PhotoPager', () => 'PhotoPager');

test.each([
    { title: 'it covers its focused screen', isFocused: true, expectedCount: 1 },
    { title: 'it does not cover a screen that opens over its own', isFocused: false, expectedCount: 0 },
])('$title', ({ isFocused, expectedCount }) => {
    jest.mocked(useIsFocused).mockReturnValue(isFocused);

    render(<PhotoViewer photoIds={['gate']} onClose={jest.fn()} />);

    expect(screen.queryAllByRole('button', { name: 'Close photo' })).toHaveLength(expectedCount);
});
