import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useStore } from 'zustand';

import type { Task } from '@api/schema';
import AppText from '@components/AppText';
import Banner from '@components/Banner';
import Button from '@components/Button';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import { useOpenDirectChat } from '@hooks/useOpenDirectChat';
import { useServices } from '@hooks/useServices';
import { EMPTY_TIMELINE, getTimelineVersion } from '@services/tasks/timelineCache';
import { getFirstName } from '@util/text';
import { SIZES, SPACING } from '@util/theme';

/** The timeline's title and load state, and a Chat button for the assignee or, if that is the user, the creator. */
export default function ActivityHeader({ task }: { task: Task }): ReactElement {
    const colors = useColors();
    const { user } = useMe();
    const { timelines } = useServices().tasks;
    const openDirectChat = useOpenDirectChat();
    const timeline = useStore(timelines.store, (state) => state.timelinesByTaskId[task.id] ?? EMPTY_TIMELINE);
    const failure = useStore(timelines.failureStore, (failures) => failures[task.id]);
    const isIncomplete = getTimelineVersion(timeline) + timeline.sentEntries.length < task.version;
    const chatPartner = [task.assignee, task.creator].find((person) => person && person.userId !== user.id);
    return (
        <>
            <View style={styles.row}>
                <AppText role='heading' variant='label' weight='semibold'>
                    Activity
                </AppText>
                {isIncomplete && !failure && <ActivityIndicator aria-label='Loading activity' color={colors.muted} />}
                {chatPartner && (
                    <Button
                        label={`Chat with ${getFirstName(chatPartner.displayName)}`}
                        icon='chatbubbles-outline'
                        variant='plain'
                        onPress={() => openDirectChat(chatPartner)}
                        style={styles.chatButton}
                    />
                )}
            </View>
            {isIncomplete && failure && (
                <Banner
                    icon='cloud-offline-outline'
                    title='Some activity is not loaded'
                    action={{ label: 'Try again', onPress: () => void timelines.refreshTimeline(task.id) }}
                    style={styles.banner}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: SIZES.control, flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
    chatButton: { flexShrink: 1, marginLeft: 'auto', paddingHorizontal: 0 },
    banner: { marginBottom: SPACING.m },
});
