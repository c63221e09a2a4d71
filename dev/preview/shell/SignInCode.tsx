import { type ReactElement, useEffect, useState } from 'react';

import { fetchSignInMail } from '../../apiUser';
import { SERVER_URL } from '../serverUrl';

const POLL_INTERVAL_MS = 1000;

/** Shows the newest code from the development server's mailbox. */
export default function SignInCode(): ReactElement {
    const [{ code, caption }, setMail] = useState({ code: '', caption: '' });

    useEffect(() => {
        const timer = setInterval(() => {
            fetchSignInMail(SERVER_URL).then(
                (mail) => setMail({ code: mail.code, caption: mail.email || 'No code has been sent' }),
                () => setMail({ code: '', caption: 'The server does not answer' }),
            );
        }, POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);

    return (
        <div className='panel-code'>
            <output aria-label='Last sign-in code'>{code || '––––––'}</output>
            <p>{caption}</p>
        </div>
    );
}
