import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { z } from 'zod';

import { useColors } from '@hooks/useColors';
import { INPUT_TEXT_STYLE, MAX_FONT_SCALE, RADII, SIZES, SPACING, TEXT_STYLES } from '@util/theme';

import AppText from './AppText';
import FieldError from './FieldError';
import IconButton from './IconButton';

interface ComposerProps {
    /** Also the input's accessible name. */
    placeholder: string;
    text: string;
    textSchema: z.ZodString;
    /** Allows sending without text, if textSchema accepts an empty string. */
    hasAttachment?: boolean;
    onChangeText(text: string): void;
    /** Receives the trimmed, valid text. */
    onSend(text: string): void;
    /** The attachment buttons. */
    children: ReactNode;
}

/** The input row of a conversation or comment thread. It grows with its text. */
export default function Composer(props: ComposerProps): ReactElement {
    const { placeholder, text, textSchema, hasAttachment, onChangeText, onSend, children } = props;
    const colors = useColors();
    const { data: validText, error } = textSchema.safeParse(text);
    const canSend = validText !== undefined && (validText !== '' || hasAttachment === true);
    return (
        <View style={styles.composer}>
            {text.trim() !== '' && <FieldError text={error?.issues[0]?.message} />}
            <View style={styles.row}>
                {children}
                <View style={[styles.box, { backgroundColor: colors.subtle }]}>
                    {/* An invisible copy of the text sets the height. The final character keeps a trailing empty line. */}
                    <AppText aria-hidden style={[styles.padding, styles.measurement]}>{`${text}.`}</AppText>
                    <TextInput
                        multiline
                        aria-label={placeholder}
                        placeholder={placeholder}
                        placeholderTextColor={colors.muted}
                        cursorColor={colors.primary}
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                        value={text}
                        onChangeText={onChangeText}
                        style={[StyleSheet.absoluteFill, styles.padding, styles.input, { color: colors.text }]}
                    />
                </View>
                <IconButton
                    icon='arrow-up'
                    label='Send'
                    variant='primary'
                    isDisabled={!canSend}
                    onPress={() => canSend && onSend(validText)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    composer: { gap: SPACING.s },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.s },
    box: { flex: 1, minHeight: SIZES.touchTarget, maxHeight: 136, borderRadius: RADII.sheet, overflow: 'hidden' },
    padding: { paddingHorizontal: SPACING.l, paddingTop: 13, paddingBottom: 13 },
    measurement: { opacity: 0 },
    input: { ...INPUT_TEXT_STYLE, ...TEXT_STYLES.body, textAlignVertical: 'top' },
});
