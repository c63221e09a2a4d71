import type { ReactElement } from 'react';

import Banner from '@components/Banner';
import { useUnsentCounts } from '@hooks/useUnsentCounts';
import { formatCount } from '@util/text';

export default function ExpiredSessionBanner(): ReactElement {
    const { totalCount } = useUnsentCounts();
    const text =
        totalCount === 0
            ? 'Your session has ended. Sign in again to continue.'
            : `Sign in to the same account to send your ${formatCount(totalCount, 'unsent change')}. Signing in as someone else discards what is unsent.`;
    return <Banner icon='lock-closed' title='You were signed out' text={text} />;
}
