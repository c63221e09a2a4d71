import type { ReactElement } from 'react';

import IconButton from '@components/IconButton';
import { useServices } from '@hooks/useServices';
import { useAreTracksShown } from '@hooks/useTracks';

export default function TrackToggleButton(): ReactElement {
    const { tracks } = useServices();
    const areTracksShown = useAreTracksShown();
    return (
        <IconButton
            icon={{ material: 'map-marker-path' }}
            label={areTracksShown ? 'Hide tracks' : 'Show tracks'}
            variant={areTracksShown ? 'primary' : 'surface'}
            isFloating
            onPress={() => tracks.setTracksShown(!areTracksShown)}
        />
    );
}
