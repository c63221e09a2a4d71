import { type ReactElement, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { millisecondsInMinute } from 'date-fns/constants';

import ActionBar from '@components/ActionBar';
import PhotoViewer from '@components/PhotoViewer';
import { useNowMs } from '@hooks/useNowMs';
import type { LocalTask } from '@services/tasks/pendingChanges';
import { SPACING } from '@util/theme';

import ActivityHeader from './ActivityHeader';
import CommentComposer from './CommentComposer';
import RefusedChangeBanner from './RefusedChangeBanner';
import StatusButtons from './StatusButtons';
import TaskSummary from './TaskSummary';
import TimelineRow from './TimelineRow';
import { buildTimelineRows } from './timelineRows';
import { useTimelineEntries } from './useTimelineEntries';

export default function TaskContent({ task }: { task: LocalTask }): ReactElement {
    const nowMs = useNowMs(millisecondsInMinute);
    const entries = useTimelineEntries(task);
    const rows = useMemo(() => buildTimelineRows(entries, nowMs), [entries, nowMs]);
    const photoIds = rows.flatMap((row) => row.photoIds);
    const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
    const listRef = useRef<FlatList>(null);
    // True from the user's own comment or photo until they scroll.
    const followsEndRef = useRef(false);

    function handleContentSizeChange(_width: number, height: number): void {
        if (followsEndRef.current) listRef.current?.scrollToOffset({ offset: height });
    }

    return (
        <>
            <FlatList
                ref={listRef}
                data={rows}
                keyboardShouldPersistTaps='handled'
                keyboardDismissMode='on-drag'
                contentContainerStyle={styles.content}
                onContentSizeChange={handleContentSizeChange}
                onScrollBeginDrag={() => (followsEndRef.current = false)}
                ListHeaderComponent={
                    <>
                        <TaskSummary task={task} nowMs={nowMs} />
                        <ActivityHeader task={task} />
                    </>
                }
                keyExtractor={({ entry }) => entry.id}
                renderItem={({ item, index }) => (
                    <TimelineRow {...item} isLast={index === rows.length - 1} onOpenPhoto={setViewedPhotoId} />
                )}
            />
            <ActionBar>
                <CommentComposer task={task} onAddEntry={() => (followsEndRef.current = true)} />
                {task.deliveryState === 'failed' ? (
                    <RefusedChangeBanner taskId={task.id} />
                ) : (
                    <StatusButtons task={task} />
                )}
            </ActionBar>
            {viewedPhotoId && (
                <PhotoViewer
                    photoIds={photoIds}
                    initialIndex={photoIds.indexOf(viewedPhotoId)}
                    title={task.title}
                    onClose={() => setViewedPhotoId(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACING.l, paddingVertical: SPACING.xs },
});
