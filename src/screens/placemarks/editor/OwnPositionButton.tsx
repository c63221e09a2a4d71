import type { ReactElement } from 'react';

import IconButton from '@components/IconButton';
import { useAction } from '@hooks/useAction';
import { useLocationAccess } from '@hooks/useLocationAccess';
import { useServices } from '@hooks/useServices';
import type { LocationReading } from '@platform/location';

interface OwnPositionButtonProps {
    /** Without a reading, the button requests access and measures one. */
    reading: LocationReading | null;
    isFloating?: boolean;
    onSelect(reading: LocationReading): void;
}

export default function OwnPositionButton({ reading, isFloating, onSelect }: OwnPositionButtonProps): ReactElement {
    const { notices, platform } = useServices();
    const { requestAccess } = useLocationAccess();
    const selection = useAction(async () => {
        if (!reading && !(await requestAccess())) return;
        const currentReading = reading ?? (await platform.location.getCurrentReading());
        if (currentReading) return onSelect(currentReading);
        notices.showNotice({ kind: 'info', title: 'No GPS signal', text: 'Choose the position on the map instead.' });
    });
    return (
        <IconButton
            icon='locate'
            label='Use my position'
            variant={isFloating ? 'surface' : 'plain'}
            isFloating={isFloating}
            isDisabled={selection.isRunning}
            onPress={selection.runAction}
        />
    );
}
