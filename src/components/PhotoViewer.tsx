import { type ReactElement, useState } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';

import { useIsFocused } from '@react-navigation/native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DARK_COLORS, SIZES, SPACING } from '@util/theme';

import AppText from './AppText';
import PhotoPager from './photoViewer/PhotoPager';
import ViewerButton from './photoViewer/ViewerButton';

interface PhotoViewerProps {
    photoIds: string[];
    initialIndex?: number;
    title?: string;
    onClose(): void;
}

/** Shows photos on the whole screen while it is mounted and its screen is focused. It is dark in both themes. */
export default function PhotoViewer({
    photoIds,
    initialIndex = 0,
    title = 'Photo',
    onClose,
}: PhotoViewerProps): ReactElement | null {
    const insets = useSafeAreaInsets();
    const [selectedIndex, setSelectedIndex] = useState(initialIndex);
    const isFocused = useIsFocused();
    // A tap on a notification opens another screen without closing the viewer.
    if (!isFocused) return null;

    const lastIndex = photoIds.length - 1;
    // Someone else can remove a photo while the viewer is open.
    const index = Math.max(0, Math.min(selectedIndex, lastIndex));
    return (
        <Modal
            statusBarTranslucent
            navigationBarTranslucent
            animationType='fade'
            aria-label={title}
            onRequestClose={onClose}
        >
            <StatusBar barStyle='light-content' />
            {/* On Android a modal is outside the app's gesture root. */}
            <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
                <View style={styles.bar}>
                    <AppText role='heading' variant='heading' numberOfLines={1} style={styles.text}>
                        {title}
                    </AppText>
                    <ViewerButton icon='close' label='Close photo' onPress={onClose} />
                </View>
                <PhotoPager photoIds={photoIds} index={index} onIndexChange={setSelectedIndex} />
                <View style={styles.bar}>
                    {lastIndex > 0 && (
                        <>
                            <ViewerButton
                                icon='chevron-back'
                                label='Previous photo'
                                isDisabled={index === 0}
                                onPress={() => setSelectedIndex(index - 1)}
                            />
                            <AppText aria-live='polite' weight='medium' isCentered style={styles.text}>
                                {`${index + 1} of ${photoIds.length}`}
                            </AppText>
                            <ViewerButton
                                icon='chevron-forward'
                                label='Next photo'
                                isDisabled={index === lastIndex}
                                onPress={() => setSelectedIndex(index + 1)}
                            />
                        </>
                    )}
                </View>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    viewer: { flex: 1, backgroundColor: DARK_COLORS.background },
    bar: {
        minHeight: SIZES.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.m,
        marginHorizontal: SPACING.l,
        marginVertical: SPACING.m,
    },
    text: { flex: 1, color: DARK_COLORS.text },
});
