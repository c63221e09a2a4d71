import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import Button from '@components/Button';

export default function AddMachineButton(): ReactElement {
    const navigation = useNavigation();
    return <Button label='Add machine' icon='add' onPress={() => navigation.navigate('MachineEditor', {})} />;
}
