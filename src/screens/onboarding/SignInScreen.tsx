import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';

import { describeError } from '@api/errors';
import { createTextSchema } from '@api/textSchema';
import appIcon from '@assets/images/icon.png';
import AppText from '@components/AppText';
import Button from '@components/Button';
import FormTextField from '@components/FormTextField';
import { useServices } from '@hooks/useServices';
import { RADII, SPACING } from '@util/theme';

import ExpiredSessionBanner from './ExpiredSessionBanner';
import HeroLayout from './HeroLayout';
import PasskeySignIn from './PasskeySignIn';

const MALFORMED_EMAIL_TEXT = 'Enter an address like name@farm.com';

const ERROR_TEXTS = {
    validation_failed: MALFORMED_EMAIL_TEXT,
    rate_limited: 'Too many codes requested. Try again later',
    unavailable: 'We could not send the e-mail. Try again shortly',
};

const FORM_SCHEMA = z.object({
    email: createTextSchema('Email', 'Enter your e-mail address').regex(/^[^\s@]+@[^\s@]+$/, MALFORMED_EMAIL_TEXT),
});

export default function SignInScreen(): ReactElement {
    const { session, platform } = useServices();
    const navigation = useNavigation();
    const hasExpired = useStore(session.store, (state) => state.hasExpired);
    const { control, handleSubmit, setError, formState } = useForm({
        resolver: zodResolver(FORM_SCHEMA),
        defaultValues: { email: '' },
    });

    const requestCode = handleSubmit(async ({ email }) => {
        // The next screen makes room only for a keyboard that opens after it is mounted.
        Keyboard.dismiss();
        try {
            await session.requestCode(email);
            navigation.navigate('SignInCode', { email });
        } catch (error) {
            setError('email', { message: describeError(error, ERROR_TEXTS) });
        }
    });

    return (
        <HeroLayout>
            <View style={styles.brand}>
                <Image source={appIcon} accessibilityLabel='' style={styles.icon} />
                <AppText role='heading' variant='largeTitle'>
                    Headland
                </AppText>
            </View>
            {hasExpired ? (
                <ExpiredSessionBanner />
            ) : (
                <AppText variant='heading' weight='regular' color='muted'>
                    Your team, machines and tasks on one map. Fewer phone calls.
                </AppText>
            )}
            <FormTextField
                control={control}
                name='email'
                label='E-mail'
                icon='mail-outline'
                placeholder='name@farm.com'
                inputMode='email'
                autoComplete='email'
                autoCapitalize='none'
                autoCorrect={false}
                enterKeyHint='send'
                onSubmitEditing={() => requestCode()}
            />
            <Button label='Send me a code' onPress={requestCode} isBusy={formState.isSubmitting} />
            <PasskeySignIn />
            {platform.SignInFooter && <platform.SignInFooter />}
            <AppText variant='label' color='muted' isCentered style={styles.footnote}>
                New here? A code creates your account.
            </AppText>
        </HeroLayout>
    );
}

const styles = StyleSheet.create({
    brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
    icon: { width: 48, height: 48, borderRadius: RADII.tile },
    footnote: { marginTop: 'auto' },
});
