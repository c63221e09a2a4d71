import type { ReactElement } from 'react';

import type { Passkey } from '@api/schema';
import AppText from '@components/AppText';
import IconButton from '@components/IconButton';
import IconTile from '@components/IconTile';
import ListRow from '@components/ListRow';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useServices } from '@hooks/useServices';
import { formatDate } from '@util/time';

export default function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
    const { id, name, isSynced, createdAt, lastUsedAt } = passkey;
    const { passkeys } = useServices();
    const removal = useConfirmedAction(
        {
            icon: 'trash-outline',
            title: 'Remove this passkey?',
            text: `The passkey from ${name} will no longer sign you in. You can still sign in with a code.`,
            confirmLabel: 'Remove passkey',
            isDestructive: true,
        },
        () => passkeys.removePasskey(id),
    );
    return (
        <ListRow
            leading={<IconTile icon='finger-print' size={44} />}
            title={name}
            subtitle={
                <>
                    <AppText variant='label' color='muted'>
                        {isSynced ? 'Synced to your other devices' : 'Only on that device'}
                    </AppText>
                    <AppText variant='label' color='muted'>
                        {lastUsedAt ? 'Last used' : 'Added'} {formatDate(lastUsedAt ?? createdAt)}
                    </AppText>
                </>
            }
            trailing={
                <IconButton
                    icon='trash-outline'
                    label={`Remove passkey ${name}`}
                    variant='neutral'
                    isDisabled={removal.isRunning}
                    onPress={removal.runAction}
                />
            }
        />
    );
}
