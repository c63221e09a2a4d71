import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { TrackSession } from '@api/schema';
import Button from '@components/Button';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useMachine } from '@hooks/useMachines';
import { useMe } from '@hooks/useMe';
import { useRecordedSessionIdentity } from '@hooks/useRecording';
import { useServices } from '@hooks/useServices';

interface EndSessionButtonProps {
    session: TrackSession;
    style?: StyleProp<ViewStyle>;
}

/** Ends a forgotten session. It shows for an admin, and for the driver on a phone that is not recording it. */
export default function EndSessionButton({ session, style }: EndSessionButtonProps): ReactElement | null {
    const { tracks } = useServices();
    const { user, membership } = useMe();
    const machine = useMachine(session.machineId);
    const isRecordedHere = useRecordedSessionIdentity()?.id === session.id;
    const { runAction, isRunning } = useConfirmedAction(
        {
            title: 'End this session?',
            text:
                'The driver’s phone stops recording and tells them. ' +
                `The track so far is kept, and ${machine?.name ?? 'the machine'} becomes free.`,
            confirmLabel: 'End now',
            isDestructive: true,
        },
        () => tracks.endSession(session.id),
    );

    const isAllowed = membership?.role === 'admin' || session.driverId === user.id;
    if (session.state !== 'active' || isRecordedHere || !isAllowed) return null;
    return (
        <Button
            label='End session'
            icon='stop'
            variant='dangerSoft'
            onPress={runAction}
            isBusy={isRunning}
            style={style}
        />
    );
}
