import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@hooks/useColors';
import { type PhotoPickerOptions, usePhotoPicker } from '@hooks/usePhotoPicker';
import type { PhotoOrigin } from '@services/photos/photoPicker';
import { SIZES } from '@util/theme';

import IconButton from './IconButton';
import IconTile from './IconTile';
import ListRow from './ListRow';
import Sheet from './Sheet';
import SheetHeader from './SheetHeader';

interface AttachPhotoButtonProps extends PhotoPickerOptions {
    /** How many photos can be chosen from the gallery at once. */
    maxCount?: number;
}

/** The camera button of a composer. It offers the camera and the gallery. */
export default function AttachPhotoButton({ maxCount = 6, ...pickerOptions }: AttachPhotoButtonProps): ReactElement {
    const colors = useColors();
    const { pickPhotos, isPicking } = usePhotoPicker(pickerOptions);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const closeSheet = (): void => setIsSheetOpen(false);

    function selectOrigin(origin: PhotoOrigin): void {
        closeSheet();
        void pickPhotos(origin, maxCount);
    }

    if (isPicking)
        return <ActivityIndicator aria-label='Adding photo' color={colors.primary} style={styles.progress} />;
    return (
        <>
            <IconButton
                icon='camera-outline'
                label='Add photo'
                variant='secondary'
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <Sheet onClose={closeSheet}>
                    <SheetHeader title='Add photo' onClose={closeSheet} />
                    <ListRow
                        title='Camera'
                        accessibilityLabel='Camera'
                        subtitle='Take a photo now'
                        leading={<IconTile icon='camera-outline' size={SIZES.touchTarget} />}
                        onPress={() => selectOrigin('camera')}
                    />
                    <ListRow
                        title='Gallery'
                        accessibilityLabel='Gallery'
                        subtitle={maxCount > 1 ? `Choose up to ${maxCount} photos` : 'Choose a photo'}
                        leading={<IconTile icon='images-outline' size={SIZES.touchTarget} />}
                        hasSeparator={false}
                        onPress={() => selectOrigin('gallery')}
                    />
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    progress: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
