import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import Button from './Button';
import EmptyState from './EmptyState';
import type { IconSource } from './Icon';

interface UnavailableStateProps {
    icon: IconSource;
    title: string;
    text: string;
}

/** Fills the screen of a record that was deleted or that the user may not see. */
export default function UnavailableState(props: UnavailableStateProps): ReactElement {
    const navigation = useNavigation();
    return (
        <EmptyState {...props} tone='neutral'>
            <Button label='Go back' variant='secondary' onPress={navigation.goBack} />
        </EmptyState>
    );
}
