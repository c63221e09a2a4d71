import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import ActionBar from '@components/ActionBar';
import Button from '@components/Button';
import FactList, { type Fact } from '@components/FactList';
import FriendCodeCard from '@components/FriendCodeCard';
import Screen from '@components/Screen';
import ScreenIntroduction from '@components/ScreenIntroduction';
import StackHeader from '@components/StackHeader';
import { useAction } from '@hooks/useAction';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';

const FACTS: Fact[] = [
    { icon: 'chatbubbles', text: 'Chat with everyone on the farm' },
    { icon: 'checkbox', text: 'Get tasks and report your progress' },
    { icon: 'location', text: 'Find the gates and hazards they share' },
    { icon: 'eye-off', text: 'They never see your position, and you never see theirs' },
];

export default function ProviderScreen(): ReactElement {
    const continuation = useAction(useServices().farm.continueAsProvider);
    return (
        <Screen>
            <StackHeader />
            <ScrollView>
                <ScreenIntroduction
                    icon='construct'
                    title='Give farms your code'
                    text="A farm's admin uses it to add you as a friend. You can find it again under More."
                />
                <FriendCodeCard style={styles.card} />
                <FactList facts={FACTS} />
            </ScrollView>
            <ActionBar>
                <Button label='Open Headland' onPress={continuation.runAction} />
            </ActionBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    card: { marginHorizontal: SPACING.l, marginVertical: SPACING.s },
});
