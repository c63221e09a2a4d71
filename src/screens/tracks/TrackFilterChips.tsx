import { type ReactElement, useState } from 'react';

import { millisecondsInMinute } from 'date-fns/constants';

import ChipGroup, { type ChipOption } from '@components/ChipGroup';
import DatePickerSheet from '@components/DatePickerSheet';
import { useNowMs } from '@hooks/useNowMs';
import { useServices } from '@hooks/useServices';
import { useAreTracksShown, useTrackFilter } from '@hooks/useTracks';
import type { TrackFilter } from '@services/tracks/trackFilter';
import { SPACING } from '@util/theme';
import { formatDay } from '@util/time';

export default function TrackFilterChips(): ReactElement | null {
    const { tracks } = useServices();
    const filter = useTrackFilter();
    const nowMs = useNowMs(millisecondsInMinute);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    if (!useAreTracksShown()) return null;

    const chosenDayMs = filter.mode === 'date' ? filter.dayMs : undefined;
    const dateLabel = chosenDayMs === undefined ? 'Pick date' : formatDay(chosenDayMs, nowMs);
    const options: ChipOption<TrackFilter['mode']>[] = [
        { value: 'today', label: 'Today' },
        { value: 'date', label: dateLabel, icon: 'calendar-outline' },
        { value: 'active', label: 'Active' },
    ];

    return (
        <>
            <ChipGroup
                label='Tracks to show'
                options={options}
                selectedValue={filter.mode}
                isFloating
                inset={SPACING.m}
                onSelect={(mode) => (mode === 'date' ? setIsPickerOpen(true) : tracks.setFilter({ mode }))}
            />
            {isPickerOpen && (
                <DatePickerSheet
                    title='Show tracks of'
                    mode='date'
                    value={new Date(chosenDayMs ?? nowMs)}
                    maximumDate={new Date(nowMs)}
                    onSelect={(date) => tracks.setFilter({ mode: 'date', dayMs: date.getTime() })}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
