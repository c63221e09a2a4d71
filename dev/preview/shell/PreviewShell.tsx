import './shell.css';

import { type ReactElement, useState } from 'react';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';

import DevicePanel from './DevicePanel';
import PhoneFrame from './PhoneFrame';
import { type RunningPhone, RunningPhoneContext } from './runningPhone';
import SystemOverlay from './SystemOverlay';

/** The app in a phone frame, beside the controls of the simulated phone. */
export default function PreviewShell(): ReactElement {
    const [phone, setPhone] = useState<RunningPhone | null>(null);
    useFonts({ Inter_400Regular, Inter_600SemiBold });

    function handleLoad(appWindow: Window): void {
        window.headland = appWindow.headland;
        setPhone({ appWindow, deviceStore: appWindow.headland.deviceStore });
    }

    return (
        <RunningPhoneContext value={phone}>
            <main className='shell'>
                <PhoneFrame onLoad={handleLoad} />
                {phone && <SystemOverlay />}
                <aside className='panel'>{phone && <DevicePanel />}</aside>
            </main>
        </RunningPhoneContext>
    );
}
