import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import type { IconSource } from '@components/Icon';
import IconButton from '@components/IconButton';
import IconTile from '@components/IconTile';
import ListRow from '@components/ListRow';
import PhotoImage from '@components/PhotoImage';
import { useColors } from '@hooks/useColors';
import { useCopyText } from '@hooks/useCopyText';
import { useServices } from '@hooks/useServices';
import type { OutboxItem } from '@services/outbox/outboxItem';
import { isPhotoUpload } from '@services/photos/pendingPhotos';
import { RADII, SIZES, SPACING } from '@util/theme';
import { formatDayAndTime } from '@util/time';

interface UnsentItemRowProps {
    item: OutboxItem;
    /** A button beside Copy. */
    trailing?: ReactNode;
    /** Shown below the item's text. */
    children?: ReactNode;
}

/** By the part of an item's entity before the dot. */
const RECORD_ICONS: Partial<Record<string, IconSource>> = {
    message: 'chatbubble-outline',
    photo: 'image-outline',
    placemark: 'location-outline',
    task: 'checkbox-outline',
    machine: { material: 'tractor' },
    track: { material: 'tractor' },
};

/** What the user did and typed, with Copy. */
export default function UnsentItemRow({ item, trailing, children }: UnsentItemRowProps): ReactElement {
    const colors = useColors();
    const { clock, outbox } = useServices();
    const { title, text } = outbox.describeItem(item);
    const copyText = useCopyText();
    const leading = isPhotoUpload(item) ? (
        <PhotoImage photoId={item.payload.photo.id} style={styles.photo} />
    ) : (
        <IconTile
            icon={RECORD_ICONS[item.entity.replace(/\..*/, '')] ?? 'create-outline'}
            tone={item.failureText === null ? 'neutral' : 'danger'}
            size={SIZES.touchTarget}
        />
    );
    return (
        <View>
            <ListRow
                title={title}
                subtitle={formatDayAndTime(item.createdAt, clock.getNowMs())}
                leading={leading}
                hasSeparator={false}
                trailing={
                    <View style={styles.buttons}>
                        {text ? (
                            <IconButton icon='copy-outline' label={`Copy: ${title}`} onPress={() => copyText(text)} />
                        ) : null}
                        {trailing}
                    </View>
                }
            />
            <View style={[styles.details, { borderBottomColor: colors.border }]}>
                {text ? (
                    <View style={[styles.quote, { backgroundColor: colors.subtle }]}>
                        <AppText numberOfLines={4}>{text}</AppText>
                    </View>
                ) : null}
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    photo: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADII.control },
    buttons: { flexDirection: 'row', marginRight: -SPACING.s },
    details: { marginLeft: SPACING.l + SIZES.touchTarget + SPACING.m, paddingRight: SPACING.l, borderBottomWidth: 1 },
    quote: {
        marginBottom: SPACING.m,
        paddingHorizontal: SPACING.m,
        paddingVertical: SPACING.s,
        borderRadius: RADII.tile,
    },
});
