import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import AppText from '@components/AppText';
import { useColors } from '@hooks/useColors';
import { RADII, SPACING } from '@util/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
    code: string;
    hasError: boolean;
    onChangeCode(code: string): void;
}

/** One box per digit, under an invisible input that receives typing, pasting and autofill. */
export default function CodeInput({ code, hasError, onChangeCode }: CodeInputProps): ReactElement {
    const colors = useColors();

    function getBoxColors(index: number): { backgroundColor: string; borderColor: string } {
        if (hasError) return { backgroundColor: colors.dangerSoft, borderColor: colors.danger };
        if (index === code.length) return { backgroundColor: colors.background, borderColor: colors.primary };
        return { backgroundColor: colors.subtle, borderColor: colors.subtle };
    }

    return (
        <View>
            <View aria-hidden style={styles.boxes}>
                {Array.from({ length: CODE_LENGTH }, (_, index) => (
                    <View key={index} style={[styles.box, getBoxColors(index)]}>
                        <AppText variant='largeTitle' allowFontScaling={false}>
                            {code[index]}
                        </AppText>
                    </View>
                ))}
            </View>
            <TextInput
                aria-label='6-digit code'
                value={code}
                onChangeText={(text) => onChangeCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
                inputMode='numeric'
                autoComplete='one-time-code'
                autoFocus
                caretHidden
                style={[StyleSheet.absoluteFill, styles.input]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    boxes: { flexDirection: 'row', gap: SPACING.s },
    box: {
        flex: 1,
        height: 64,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: RADII.control,
    },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: 'transparent' },
});
