import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAccessEndListener } from '@hooks/useAccessEndListener';
import { useColors } from '@hooks/useColors';
import { useServices } from '@hooks/useServices';
import { addNotice, type Notice } from '@services/core/notices';
import { SIZES, SPACING } from '@util/theme';

import AppText from './AppText';
import Button from './Button';
import FloatingCard from './FloatingCard';
import IconButton from './IconButton';
import IconTile from './IconTile';

const DEFAULT_DURATION_MS = 5000;

const APPEARANCES = {
    success: { icon: 'checkmark-circle', tone: 'primary' },
    info: { icon: 'information-circle', tone: 'info' },
    error: { icon: 'alert-circle', tone: 'danger' },
} as const;

const TOAST_CONFIG: ToastConfig = {
    // A hidden toast stays mounted, where a screen reader would still find it.
    notice: ({ isVisible, props }) => isVisible && <NoticeCard notice={props} />,
};

/** Shows the notices that services and screens raise. */
export default function NoticeHost(): ReactElement {
    const { notices } = useServices();
    const [[currentNotice], setPendingNotices] = useState<Notice[]>([]);

    useEffect(
        () => notices.addListener((notice) => setPendingNotices((pending) => addNotice(pending, notice))),
        [notices],
    );
    useEffect(() => {
        if (!currentNotice) return;
        showToast(currentNotice, () =>
            setPendingNotices((pending) => pending.filter((notice) => notice !== currentNotice)),
        );
    }, [currentNotice]);
    useAccessEndListener(() => {
        setPendingNotices([]);
        Toast.hide();
    });

    return <Toast type='notice' config={TOAST_CONFIG} topOffset={SPACING.s} />;
}

function showToast(notice: Notice, onHide: () => void): void {
    Toast.show({ type: 'notice', props: notice, visibilityTime: notice.durationMs ?? DEFAULT_DURATION_MS, onHide });
    AccessibilityInfo.announceForAccessibility(notice.title);
}

function NoticeCard({ notice: { kind, title, text, action } }: { notice: Notice }): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();

    function handleActionPress(): void {
        Toast.hide();
        action?.onPress();
    }

    return (
        <FloatingCard role='alert' style={[styles.card, { marginTop: insets.top, borderColor: colors.border }]}>
            <IconTile {...APPEARANCES[kind]} />
            <View style={styles.texts}>
                <AppText weight='semibold' numberOfLines={3}>
                    {title}
                </AppText>
                {text !== undefined && (
                    <AppText variant='label' color='muted' numberOfLines={4}>
                        {text}
                    </AppText>
                )}
            </View>
            {action ? (
                <Button label={action.label} variant='secondary' onPress={handleActionPress} style={styles.action} />
            ) : (
                <IconButton icon='close' label='Dismiss notice' variant='surface' onPress={Toast.hide} />
            )}
        </FloatingCard>
    );
}

const styles = StyleSheet.create({
    card: {
        width: '94%',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        borderWidth: 1,
    },
    texts: { flexGrow: 1, flexBasis: SIZES.textBesideButton },
    action: { minHeight: SIZES.touchTarget },
});
