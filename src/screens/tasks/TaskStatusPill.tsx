import type { ReactElement } from 'react';

import type { TaskStatus } from '@api/schema';
import type { IconSource } from '@components/Icon';
import Pill from '@components/Pill';
import { STATUS_LABELS } from '@services/tasks/taskTexts';
import type { Tone } from '@util/theme';

const APPEARANCES: Record<TaskStatus, { icon: IconSource; tone: Tone }> = {
    open: { icon: 'ellipse-outline', tone: 'neutral' },
    inProgress: { icon: 'contrast', tone: 'info' },
    done: { icon: 'checkmark-circle', tone: 'primary' },
    cancelled: { icon: 'close-circle', tone: 'danger' },
};

export default function TaskStatusPill({ status }: { status: TaskStatus }): ReactElement {
    return <Pill label={STATUS_LABELS[status]} {...APPEARANCES[status]} />;
}
