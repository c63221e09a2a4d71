import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeError } from '@api/errors';
import { createShortCodeSchema } from '@api/shortCodeSchema';
import ActionBar from '@components/ActionBar';
import AppText from '@components/AppText';
import Button from '@components/Button';
import FactList, { type Fact } from '@components/FactList';
import FormScrollView from '@components/FormScrollView';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import ShortCodeField from '@components/ShortCodeField';
import StackHeader from '@components/StackHeader';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';

const ERROR_TEXTS = {
    not_found: 'Nobody has this friend code. Check it and try again',
    already_member: 'This code belongs to a member of your farm',
};

const FORM_SCHEMA = z.object({ friendCode: createShortCodeSchema('Enter their friend code') });

const FRIEND_PERMISSIONS: Fact[] = [
    { icon: 'chatbubbles', text: 'Can chat with your members' },
    { icon: 'checkbox', text: 'Can be given tasks' },
    { icon: 'location', text: 'Sees only the placemarks you share' },
    { icon: 'eye-off', text: 'Never sees positions, tracks or the farm chat' },
];

export default function AddFriendScreen({ route }: StaticScreenProps<{ farmId: string }>): ReactElement {
    const { friends, notices } = useServices();
    const navigation = useNavigation();
    const { control, handleSubmit, setError, formState } = useForm({
        resolver: zodResolver(FORM_SCHEMA),
        defaultValues: { friendCode: '' },
    });

    const sendRequest = handleSubmit(async ({ friendCode }) => {
        try {
            const { status, provider } = await friends.requestFriendship(route.params.farmId, friendCode);
            notices.showNotice(
                status === 'accepted'
                    ? { kind: 'info', title: `${provider.displayName} is already a friend` }
                    : { kind: 'success', title: `Request sent to ${provider.displayName}` },
            );
            if (navigation.isFocused()) navigation.goBack();
        } catch (error) {
            setError('friendCode', { message: describeError(error, ERROR_TEXTS) });
        }
    });

    return (
        <Screen>
            <StackHeader title='Add a friend' />
            <OfflineStrip text='You can’t add a friend right now.' />
            <FormScrollView>
                <AppText color='muted'>
                    Ask the service provider for their code. They find it in Headland under More, Friends.
                </AppText>
                <ShortCodeField
                    control={control}
                    name='friendCode'
                    label='Friend code'
                    autoFocus
                    returnKeyType='send'
                    onSubmitEditing={() => sendRequest()}
                />
                <View style={styles.permissions}>
                    <FactList facts={FRIEND_PERMISSIONS} />
                </View>
            </FormScrollView>
            <ActionBar>
                <Button label='Send request' onPress={sendRequest} isBusy={formState.isSubmitting} />
            </ActionBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    // FactList and the form each have a padding.
    permissions: { marginHorizontal: -SPACING.l },
});
