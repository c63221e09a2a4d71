import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { Placemark } from '@api/schema';
import Button from '@components/Button';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useServices } from '@hooks/useServices';

export default function DeletePlacemarkButton({ placemark }: { placemark: Placemark }): ReactElement {
    const { placemarks } = useServices();
    const navigation = useNavigation();
    const deletion = useConfirmedAction(
        {
            icon: 'trash',
            title: 'Delete this placemark?',
            text: `“${placemark.name}” and its photos will be removed for everyone. Tasks that link to it stay.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        },
        async () => {
            navigation.goBack();
            await placemarks.deletePlacemark(placemark);
        },
    );
    return <Button label='Delete placemark' icon='trash-outline' variant='dangerSoft' onPress={deletion.runAction} />;
}
