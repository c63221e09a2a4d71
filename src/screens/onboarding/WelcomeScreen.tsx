import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import AppText from '@components/AppText';
import Button from '@components/Button';
import FormScrollView from '@components/FormScrollView';
import FormTextField from '@components/FormTextField';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import { useAction } from '@hooks/useAction';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { useSignOut } from '@hooks/useSignOut';
import { PROFILE_SCHEMA } from '@services/session/profileRules';
import { SPACING } from '@util/theme';

import ChoiceCard from './ChoiceCard';
import CreateFarmCard from './CreateFarmCard';
import JoinFarmCard from './JoinFarmCard';

const NAME_SCHEMA = PROFILE_SCHEMA.pick({ displayName: true });

/** Farm setup, for a user who has no farm and has not chosen to work as a service provider. */
export default function WelcomeScreen(): ReactElement {
    const { profile } = useServices();
    const { user } = useMe();
    const navigation = useNavigation();
    const signOut = useSignOut();
    // The field stays after the name is saved, so that the layout does not move while a request runs.
    const [asksForName] = useState(user.displayName === '');
    const nameForm = useForm({
        resolver: zodResolver(NAME_SCHEMA),
        defaultValues: { displayName: user.displayName },
        mode: 'onChange',
    });

    /** Resolves to false if the name is not valid. */
    async function saveName(): Promise<boolean> {
        const isValid = await nameForm.trigger('displayName', { shouldFocus: true });
        if (isValid && asksForName) await profile.updateProfile(nameForm.getValues());
        return isValid;
    }

    const providerChoice = useAction(async () => {
        if (await saveName()) navigation.navigate('Provider');
    });

    return (
        <Screen>
            <View style={styles.accountRow}>
                <AppText variant='label' color='muted' numberOfLines={1} style={styles.email}>
                    {user.email}
                </AppText>
                <Button label='Sign out' variant='plain' onPress={signOut} />
            </View>
            <OfflineStrip text='You need one for this step.' />
            <FormScrollView>
                <AppText role='heading' variant='largeTitle'>
                    Welcome to Headland
                </AppText>
                {asksForName && (
                    <FormTextField
                        control={nameForm.control}
                        name='displayName'
                        label='Your name'
                        hint='Shown to your team'
                        placeholder='First and last name'
                        autoComplete='name'
                        autoCapitalize='words'
                        enterKeyHint='done'
                    />
                )}
                <CreateFarmCard prepareSubmission={saveName} />
                <JoinFarmCard prepareSubmission={saveName} />
                <ChoiceCard
                    icon='construct'
                    title="I'm a service provider"
                    text='Work with farms as a friend.'
                    onPress={providerChoice.runAction}
                    isBusy={providerChoice.isRunning}
                />
            </FormScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    accountRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.l },
    email: { flex: 1 },
});
