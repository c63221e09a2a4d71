import { memo, type ReactElement } from 'react';

import isEqual from 'fast-deep-equal';

import type { TrackChunk } from '@api/schema';
import MapLine from '@components/map/MapLine';
import { useMachine } from '@hooks/useMachines';
import { useServices } from '@hooks/useServices';
import { decodeChunks } from '@services/tracks/chunks';
import { FIXED_COLORS } from '@util/theme';

import TrackEndMarker from './TrackEndMarker';
import { useTrackChunks } from './useTrackChunks';

interface TrackLineProps {
    sessionId: string;
    machineId: string;
    isSelected: boolean;
    showsStart: boolean;
    showsEnd: boolean;
}

interface SectionProps {
    sessionId: string;
    chunks: TrackChunk[];
    color: string;
    isSelected: boolean;
    accessibilityLabel?: string;
}

const LineSection = memo(function LineSection({ sessionId, chunks, ...lineProps }: SectionProps): ReactElement {
    const { map } = useServices();
    const selectTrack = (): void => map.selectItem({ kind: 'track', id: sessionId });
    return <MapLine coordinates={decodeChunks(chunks)} onPress={selectTrack} {...lineProps} />;
}, isEqual);

/** The last chunk is a section of its own, so that a growing track sends only that chunk to the map again. */
export default memo(function TrackLine(props: TrackLineProps): ReactElement {
    const { sessionId, machineId, isSelected, showsStart, showsEnd } = props;
    const machine = useMachine(machineId);
    const chunks = useTrackChunks(sessionId);
    const sectionProps = { sessionId, isSelected, color: machine?.colour ?? FIXED_COLORS.white };
    const startPosition = showsStart ? decodeChunks(chunks.slice(0, 1)).at(0) : undefined;
    const endPosition = showsEnd ? decodeChunks(chunks.slice(-1)).at(-1) : undefined;

    return (
        <>
            <LineSection {...sectionProps} chunks={chunks.slice(0, -1)} />
            <LineSection
                {...sectionProps}
                chunks={chunks.slice(-1)}
                accessibilityLabel={`Track of ${machine?.name ?? 'a machine'}`}
            />
            {startPosition && <TrackEndMarker label='Start' position={startPosition} />}
            {endPosition && <TrackEndMarker label='End' position={endPosition} />}
        </>
    );
});
