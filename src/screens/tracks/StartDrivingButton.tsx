import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import Button from '@components/Button';
import type { ButtonVariant } from '@components/buttonVariants';
import { MACHINE_KINDS } from '@components/machineKinds';

import StartDrivingSheet from './StartDrivingSheet';

interface StartDrivingButtonProps {
    variant?: ButtonVariant;
    hasIcon?: boolean;
    style?: StyleProp<ViewStyle>;
}

export default function StartDrivingButton({ hasIcon = true, ...buttonProps }: StartDrivingButtonProps): ReactElement {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <Button
                label='Start driving'
                icon={hasIcon ? MACHINE_KINDS.tractor.icon : undefined}
                onPress={() => setIsSheetOpen(true)}
                {...buttonProps}
            />
            {isSheetOpen && <StartDrivingSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
