import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import Button from '@components/Button';
import type { ButtonVariant } from '@components/buttonVariants';
import { MACHINE_KINDS } from '@components/machineKinds';

import StartDrivingSheet from './StartDrivingSheet';

interface StartDrivingButtonProps {
    variant?: ButtonVariant;
    style?: StyleProp<ViewStyle>;
}

export default function StartDrivingButton(buttonProps: StartDrivingButtonProps): ReactElement {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <Button
                label='Start driving'
                icon={MACHINE_KINDS.tractor.icon}
                onPress={() => setIsSheetOpen(true)}
                {...buttonProps}
            />
            {isSheetOpen && <StartDrivingSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
