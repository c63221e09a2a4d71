import './phoneFrame.css';

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

const HEIGHT_WITH_MARGINS = 900;

export default function PhoneFrame({ onLoad }: { onLoad(appWindow: Window): void }): ReactElement {
    const scale = Math.min(1, useWindowDimensions().height / HEIGHT_WITH_MARGINS);

    function handleLoad({ contentWindow }: HTMLIFrameElement): void {
        if (!contentWindow) return;
        contentWindow.document.body.classList.add('framed-app');
        onLoad(contentWindow);
    }

    return (
        <div className='phone' style={{ scale }}>
            <iframe
                title='Headland'
                src={window.location.href}
                width={390}
                height={844}
                onLoad={(event) => handleLoad(event.currentTarget)}
            />
        </div>
    );
}
