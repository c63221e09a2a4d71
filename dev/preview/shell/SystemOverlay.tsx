import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import Icon from '@components/Icon';
import { formatTime } from '@util/time';

import { useDeviceState, useRunningPhone } from './runningPhone';

const CLOCK_INTERVAL_MS = 5000;

/** What the operating system draws: the status bar, the home indicator and, in the background, the lock screen. */
export default function SystemOverlay(): ReactElement {
    const { appWindow } = useRunningPhone();
    const [{ isAirplaneMode, isInForeground, trackingMode }, setDeviceState] = useDeviceState();
    const [nowMs, setNowMs] = useState(Date.now);

    useEffect(() => {
        const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);

    const lockScreen = (
        <button className='lock-screen' onClick={() => setDeviceState({ isInForeground: true })}>
            <time>{formatTime(nowMs)}</time>
            {trackingMode && <span className='lock-screen-notice'>Headland is sharing your location</span>}
            <small>Click to open Headland</small>
        </button>
    );

    const systemBars = (
        <div aria-hidden className='system-bars' data-locked={!isInForeground}>
            <div className='status-bar'>
                <span>
                    {formatTime(nowMs)}
                    {trackingMode && <Icon source='navigate' color='inherit' size={13} />}
                </span>
                <span className='camera-cutout' />
                <span>
                    <Icon source={isAirplaneMode ? 'airplane' : 'cellular'} color='inherit' size={17} />
                    {!isAirplaneMode && <Icon source='wifi' color='inherit' size={18} />}
                    <Icon source='battery-full' color='inherit' size={24} />
                </span>
            </div>
            <div className='home-indicator' />
        </div>
    );

    // Inside the frame, notifications can appear above the lock screen and the status bar can follow the map's layer.
    return createPortal(
        <>
            {!isInForeground && lockScreen}
            {systemBars}
        </>,
        appWindow.document.body,
    );
}
