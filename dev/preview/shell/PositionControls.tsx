import { type ReactElement, useEffect, useState } from 'react';

import type { Coordinates } from '@util/geo';

import demoData from '../../demo/assets/farm.json';
import { convertToCoordinates, sampleRoute } from '../../simulatedRoute';
import { useDeviceState, useRunningPhone } from './runningPhone';
import SegmentedControl from './SegmentedControl';

interface Movement {
    route: number[][];
    speedMps: number;
}

const STEP_INTERVAL_MS = 1000;
const ACCURACIES_M = { 'Good ±4 m': 4, 'Fair ±30 m': 30, 'Weak ±120 m': 120 };
const MOVEMENTS: Record<string, Movement | null> = {
    Stand: null,
    Walk: { route: demoData.routes.haulage, speedMps: 1.5 },
    Harvest: { route: demoData.routes.harvest, speedMps: 2.5 },
    Till: { route: demoData.routes.tillage, speedMps: 4 },
    Haul: { route: demoData.routes.haulage, speedMps: 10 },
};

export default function PositionControls(): ReactElement {
    const { deviceStore } = useRunningPhone();
    const [{ accuracyM, position }, setDeviceState] = useDeviceState();
    const [travel, setTravel] = useState<{ movement: Movement; steps: Iterator<Coordinates> } | null>(null);
    const currentPlacemark = demoData.placemarks.find((placemark) => placemark.position[0] === position?.lat);

    useEffect(() => {
        deviceStore.setState({ speedMps: travel?.movement.speedMps ?? 0 });
        if (!travel) return undefined;
        const timer = setInterval(() => {
            const step = travel.steps.next();
            if (step.done) setTravel(null);
            else deviceStore.setState({ position: step.value });
        }, STEP_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [deviceStore, travel]);

    function startMovement(movement: Movement | null): void {
        setTravel(
            movement && {
                movement,
                steps: sampleRoute(movement.route.map(convertToCoordinates), movement.speedMps).values(),
            },
        );
    }

    function moveToPlacemark(name: string): void {
        const placemark = demoData.placemarks.find((candidate) => candidate.name === name);
        if (placemark) setDeviceState({ position: convertToCoordinates(placemark.position) });
        setTravel(null);
    }

    return (
        <>
            <label className='panel-row'>
                Go to
                <select value={currentPlacemark?.name ?? ''} onChange={(event) => moveToPlacemark(event.target.value)}>
                    <option value='' disabled>
                        Choose a place on the demo farm
                    </option>
                    {demoData.placemarks.map(({ name }) => (
                        <option key={name}>{name}</option>
                    ))}
                </select>
            </label>
            <SegmentedControl
                label='Move'
                options={MOVEMENTS}
                value={travel?.movement ?? null}
                onChange={startMovement}
            />
            <SegmentedControl
                label='GPS'
                options={ACCURACIES_M}
                value={accuracyM}
                onChange={(value) => setDeviceState({ accuracyM: value })}
            />
        </>
    );
}
