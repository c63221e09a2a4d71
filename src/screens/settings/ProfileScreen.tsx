import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { describeError } from '@api/errors';
import { TEXT_LIMITS } from '@api/textLimits.gen';
import ActionBar from '@components/ActionBar';
import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import Button from '@components/Button';
import FieldError from '@components/FieldError';
import FormScrollView from '@components/FormScrollView';
import FormTextField from '@components/FormTextField';
import FriendCodeCard from '@components/FriendCodeCard';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { PROFILE_SCHEMA } from '@services/session/profileRules';
import { SPACING } from '@util/theme';

import MemberColourPicker from './MemberColourPicker';

export default function ProfileScreen(): ReactElement {
    const { profile } = useServices();
    const { user } = useMe();
    const navigation = useNavigation();
    const { control, formState, handleSubmit, setError, setValue } = useForm({
        resolver: zodResolver(PROFILE_SCHEMA),
        defaultValues: { displayName: user.displayName, colour: user.colour },
    });
    const [displayName, colour] = useWatch({ control, name: ['displayName', 'colour'] });
    const markSaved = useDiscardGuard(formState.isDirty);

    const saveProfile = handleSubmit(async (values) => {
        try {
            await profile.updateProfile(values);
            markSaved();
            navigation.goBack();
        } catch (error) {
            setError('root', { message: describeError(error) });
        }
    });

    return (
        <Screen>
            <StackHeader title='Profile' />
            <OfflineStrip text='You need one to save your profile.' />
            <FormScrollView>
                <View style={styles.preview}>
                    <Avatar person={{ displayName, colour }} size={88} />
                    <AppText color='muted' isCentered>
                        {user.email}
                    </AppText>
                </View>
                <FormTextField
                    control={control}
                    name='displayName'
                    label='Your name'
                    characterLimit={TEXT_LIMITS.DisplayName.maxLength}
                    autoComplete='name'
                    autoCapitalize='words'
                    enterKeyHint='done'
                />
                <MemberColourPicker
                    selectedColour={colour}
                    onSelect={(nextColour) => setValue('colour', nextColour, { shouldDirty: true })}
                />
                <View style={styles.friendCode}>
                    <FriendCodeCard />
                    <AppText variant='label' color='muted'>
                        Another farm can add you as a service provider with this code. It never sees your position.
                    </AppText>
                </View>
            </FormScrollView>
            <ActionBar>
                <FieldError text={formState.errors.root?.message} />
                <Button label='Save' onPress={saveProfile} isBusy={formState.isSubmitting} />
            </ActionBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    preview: { alignItems: 'center', gap: SPACING.s },
    friendCode: { gap: SPACING.s, marginTop: SPACING.s },
});
