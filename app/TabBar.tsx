import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

import SharingNotice from '@components/SharingNotice';
import TabButton, { type TabAppearance } from '@components/TabButton';
import { useColors } from '@hooks/useColors';
import { useFriendRequestCount } from '@hooks/useFriends';
import { useMyUnfinishedTaskCount } from '@hooks/useMyUnfinishedTaskCount';
import { useUnreadMessageCount } from '@hooks/useUnreadMessageCount';
import { useUnsentCounts } from '@hooks/useUnsentCounts';

import type { TabName } from './routes';

const TAB_APPEARANCES: Record<TabName, TabAppearance> = {
    MapTab: { label: 'Map', icon: 'map-outline', selectedIcon: 'map' },
    ChatTab: { label: 'Chat', icon: 'chatbubbles-outline', selectedIcon: 'chatbubbles', badgeLabel: 'unread' },
    TasksTab: { label: 'Tasks', icon: 'checkbox-outline', selectedIcon: 'checkbox', badgeLabel: 'unfinished' },
    PlacesTab: { label: 'Places', icon: 'location-outline', selectedIcon: 'location' },
    MoreTab: {
        label: 'More',
        icon: 'ellipsis-horizontal-circle-outline',
        selectedIcon: 'ellipsis-horizontal-circle',
        badgeLabel: 'to review',
    },
};

/** The area below every screen: the sharing notice, the tabs unless a screen is pushed, and the bottom inset. */
export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const colors = useColors();
    const badgeCounts: Record<string, number> = {
        ChatTab: useUnreadMessageCount(),
        TasksTab: useMyUnfinishedTaskCount(),
        MoreTab: useUnsentCounts().failedCount + useFriendRequestCount(),
    };
    const selectedRoute = state.routes[state.index];
    const showsTabs = (selectedRoute?.state?.routes.length ?? 1) === 1;
    // The map's own card shows that sharing is on.
    const showsMap = showsTabs && selectedRoute?.name === 'MapTab';

    function selectTab({ key, name }: { key: string; name: string }): void {
        navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
        navigation.navigate(name);
    }

    return (
        <View style={{ paddingBottom: insets.bottom, backgroundColor: showsTabs ? colors.surface : colors.background }}>
            {!showsMap && <SharingNotice onPress={() => navigation.navigate('MapTab', { screen: 'Map', pop: true })} />}
            {showsTabs && (
                <View role='tablist' style={[styles.tabs, { borderTopColor: colors.border }]}>
                    {state.routes.map((route) => (
                        <TabButton
                            key={route.key}
                            appearance={TAB_APPEARANCES[route.name as TabName]}
                            badgeCount={badgeCounts[route.name] ?? 0}
                            isSelected={route === selectedRoute}
                            onPress={() => selectTab(route)}
                        />
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: { flexDirection: 'row', borderTopWidth: 1 },
});
