import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@util/theme';

import AppText from './AppText';
import type { IconSource } from './Icon';
import IconTile from './IconTile';

export interface Fact {
    icon: IconSource;
    text: string;
}

/** Short statements, each with an icon, that explain what a decision means. */
export default function FactList({ facts, tone }: { facts: Fact[]; tone?: Tone }): ReactElement {
    return (
        <View style={styles.list}>
            {facts.map(({ icon, text }) => (
                <View key={text} style={styles.fact}>
                    <IconTile icon={icon} tone={tone} size={36} />
                    <AppText style={styles.text}>{text}</AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACING.m, padding: SPACING.l },
    fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
    text: { flex: 1 },
});
