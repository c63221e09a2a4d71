import type { ReactElement } from 'react';

import Banner from '@components/Banner';
import { useAction } from '@hooks/useAction';
import { useServices } from '@hooks/useServices';

export default function TeamLoadError({ text, isCompact }: { text: string; isCompact: boolean }): ReactElement {
    const retry = useAction(useServices().sync.synchronizeState);
    return (
        <Banner
            icon='cloud-offline-outline'
            title='Team not loaded'
            text={text}
            isCompact={isCompact}
            action={{ label: retry.isRunning ? 'Loading…' : 'Try again', onPress: retry.runAction }}
        />
    );
}
