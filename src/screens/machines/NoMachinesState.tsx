import type { ReactElement } from 'react';

import type { Machine } from '@api/schema';
import EmptyState from '@components/EmptyState';
import { MACHINE_COLORS, MACHINE_KINDS } from '@components/machineKinds';
import MachineTile from '@components/MachineTile';
import { useMe } from '@hooks/useMe';

import AddMachineButton from './AddMachineButton';

const DECORATIONS: Pick<Machine, 'kind' | 'colour'>[] = [
    { kind: 'combine', colour: MACHINE_COLORS.Yellow },
    { kind: 'trailer', colour: MACHINE_COLORS.Blue },
    { kind: 'sprayer', colour: MACHINE_COLORS.Turquoise },
    { kind: 'other', colour: MACHINE_COLORS.Orange },
];

export default function NoMachinesState(): ReactElement {
    const isAdmin = useMe().membership?.role === 'admin';
    return (
        <EmptyState
            icon={MACHINE_KINDS.tractor.icon}
            decorations={DECORATIONS.map((machine) => (
                <MachineTile key={machine.kind} machine={machine} size={44} />
            ))}
            title='No machines yet'
            text={
                isAdmin
                    ? 'Add your tractors and combines to see where they have driven, and how far.'
                    : 'Ask an admin to add the farm’s machines. Then you can record your tracks.'
            }
        >
            {isAdmin && <AddMachineButton />}
        </EmptyState>
    );
}
