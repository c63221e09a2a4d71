import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { Placemark } from '@api/schema';
import Button from '@components/Button';
import { useAction } from '@hooks/useAction';
import { useConfirmation } from '@hooks/useConfirmation';
import { useServices } from '@hooks/useServices';

export default function DeletePlacemarkButton({ placemark }: { placemark: Placemark }): ReactElement {
    const { placemarks } = useServices();
    const navigation = useNavigation();
    const requestConfirmation = useConfirmation();
    const deletion = useAction(async () => {
        const isConfirmed = await requestConfirmation({
            icon: 'trash',
            title: 'Delete this placemark?',
            text: `“${placemark.name}” and its photos will be removed for everyone. Tasks that link to it stay.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        navigation.goBack();
        await placemarks.deletePlacemark(placemark);
    });
    return <Button label='Delete placemark' icon='trash-outline' variant='dangerSoft' onPress={deletion.runAction} />;
}
