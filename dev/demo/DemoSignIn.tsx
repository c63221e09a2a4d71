import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@components/Button';
import FieldLabel from '@components/FieldLabel';
import { useAction } from '@hooks/useAction';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';

import { signInByEmail } from '../apiUser';
import { DEMO_EMAIL_DOMAIN, DEMO_LOGINS, type DemoPerson } from './demoPeople';

/** One-tap logins to the demo farm. Only the development entry points pass it to the sign-in screen. */
export default function DemoSignIn(): ReactElement {
    const { platform, session } = useServices();
    const signIn = useAction(async (person: DemoPerson) => {
        await session.startSession(await signInByEmail(platform.network.serverUrl, `${person}@${DEMO_EMAIL_DOMAIN}`));
    });
    return (
        <View style={styles.section}>
            <FieldLabel label='Open the demo farm as' />
            <View style={styles.buttons}>
                {DEMO_LOGINS.map(({ person, label }) => (
                    <Button
                        key={person}
                        label={label}
                        variant='neutral'
                        onPress={() => signIn.runAction(person)}
                        style={styles.button}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.s },
    buttons: { flexDirection: 'row', gap: SPACING.s },
    button: { flex: 1, paddingHorizontal: SPACING.xs },
});
