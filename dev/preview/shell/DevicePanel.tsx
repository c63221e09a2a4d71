import type { ReactElement } from 'react';

import DeviceSwitch from './DeviceSwitch';
import PositionControls from './PositionControls';
import { useDeviceState, useRunningPhone } from './runningPhone';
import SegmentedControl from './SegmentedControl';
import SignInCode from './SignInCode';

const PERMISSIONS = { 'Not asked': 'undetermined', Allowed: 'granted', Denied: 'denied' } as const;

export default function DevicePanel(): ReactElement {
    const { appWindow } = useRunningPhone();
    const [{ locationPermission }, setDeviceState] = useDeviceState();
    return (
        <>
            <header>
                <h1>Headland preview</h1>
                <p>The real app and server on a simulated phone.</p>
            </header>
            <section>
                <h2>Last sign-in code</h2>
                <SignInCode />
            </section>
            <section>
                <h2>Position</h2>
                <PositionControls />
            </section>
            <section>
                <h2>Permissions</h2>
                <SegmentedControl
                    label='Location'
                    options={PERMISSIONS}
                    value={locationPermission}
                    onChange={(value) => setDeviceState({ locationPermission: value })}
                />
                <div className='panel-switches'>
                    <DeviceSwitch label='Location services' setting='areLocationServicesEnabled' />
                    <DeviceSwitch label='Camera' setting='isCameraAllowed' />
                    <DeviceSwitch label='Background location' setting='isBackgroundLocationAllowed' />
                    <DeviceSwitch label='Notifications' setting='areNotificationsAllowed' />
                    <DeviceSwitch label='Precise location' setting='isPreciseLocationAllowed' />
                </div>
            </section>
            <section>
                <h2>Phone</h2>
                <div className='panel-switches'>
                    <DeviceSwitch label='Airplane mode' setting='isAirplaneMode' />
                    <DeviceSwitch label='App in foreground' setting='isInForeground' />
                </div>
                <button onClick={() => appWindow.location.reload()}>Restart app</button>
            </section>
        </>
    );
}
