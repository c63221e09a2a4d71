import type { ReactElement } from 'react';

import Banner from '@components/Banner';
import { useUnsentCounts } from '@hooks/useUnsentCounts';
import { formatCount } from '@util/text';

export default function ExpiredSessionBanner(): ReactElement {
    const { totalCount } = useUnsentCounts();
    const text =
        totalCount === 0
            ? 'Your session has ended. Sign in again to continue.'
            : `This phone has ${formatCount(totalCount, 'unsent change')}. Sign in to the same account, or that work is discarded.`;
    return <Banner icon='lock-closed' title='You were signed out' text={text} />;
}
