import type { ReactElement } from 'react';

import type { DeviceState } from '../deviceStore';
import { useDeviceState } from './runningPhone';

type BooleanSetting = { [Key in keyof DeviceState]: DeviceState[Key] extends boolean ? Key : never }[keyof DeviceState];

export default function DeviceSwitch({ label, setting }: { label: string; setting: BooleanSetting }): ReactElement {
    const [deviceState, setDeviceState] = useDeviceState();
    return (
        <label>
            {label}
            <input
                type='checkbox'
                role='switch'
                checked={deviceState[setting]}
                onChange={(event) => setDeviceState({ [setting]: event.target.checked })}
            />
        </label>
    );
}
