import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeError } from '@api/errors';
import { createTextSchema } from '@api/textSchema';
import ActionBar from '@components/ActionBar';
import AppText from '@components/AppText';
import Button from '@components/Button';
import FormScrollView from '@components/FormScrollView';
import FormTextField from '@components/FormTextField';
import IconTile from '@components/IconTile';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';

const ERROR_TEXTS = {
    not_found: 'Nobody has this friend code. Check it and try again',
    already_member: 'This code belongs to a member of your farm',
};

const FORM_SCHEMA = z.object({ friendCode: createTextSchema('TypedCode', 'Enter their friend code') });

const FRIEND_PERMISSIONS = [
    { icon: 'chatbubbles', tone: 'primary', text: 'Can chat with your members' },
    { icon: 'checkbox', tone: 'primary', text: 'Can be given tasks' },
    { icon: 'location', tone: 'primary', text: 'Sees only the placemarks you share' },
    { icon: 'eye-off', tone: 'neutral', text: 'Never sees positions, tracks or the farm chat' },
] as const;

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
            <OfflineStrip text='Adding a friend needs one.' />
            <FormScrollView>
                <AppText color='muted'>
                    Ask the service provider for their 8-character code. They find it in Headland under More, Friends.
                </AppText>
                <FormTextField
                    control={control}
                    name='friendCode'
                    label='Friend code'
                    icon='key-outline'
                    autoFocus
                    autoCapitalize='characters'
                    autoComplete='off'
                    autoCorrect={false}
                    returnKeyType='send'
                    onSubmitEditing={() => sendRequest()}
                />
                {FRIEND_PERMISSIONS.map(({ icon, tone, text }) => (
                    <View key={icon} style={styles.permission}>
                        <IconTile icon={icon} tone={tone} />
                        <AppText style={styles.permissionText}>{text}</AppText>
                    </View>
                ))}
            </FormScrollView>
            <ActionBar>
                <Button label='Send request' onPress={sendRequest} isBusy={formState.isSubmitting} />
            </ActionBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    permission: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
    permissionText: { flex: 1 },
});
