import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { countCharacters } from '@util/text';
import { INPUT_TEXT_STYLE, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@util/theme';

import FieldError from './FieldError';
import FieldGroup from './FieldGroup';
import Icon, { type IconSource } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> {
    label: string;
    value: string;
    hint?: string;
    /** Shows a counter once there is text. Longer input is kept, so that pasted text is never cut silently. */
    characterLimit?: number;
    errorText?: string;
    icon?: IconSource;
    /** A button beside the input. */
    action?: ReactNode;
    ref?: Ref<TextInput>;
}

export default function TextField(props: TextFieldProps): ReactElement {
    const { label, hint, characterLimit, errorText, icon, action, style, ...inputProps } = props;
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);

    const characterCount = countCharacters(inputProps.value.trim());
    const showsCounter = characterLimit !== undefined && characterCount > 0;
    const validBorderColor = isFocused ? colors.primary : colors.subtle;
    const boxColors = {
        backgroundColor: isFocused ? colors.background : colors.subtle,
        borderColor: errorText ? colors.danger : validBorderColor,
    };

    return (
        <FieldGroup
            label={label}
            hint={showsCounter ? `${characterCount} / ${characterLimit}` : hint}
            hintColor={showsCounter && characterCount > characterLimit ? 'danger' : 'muted'}
        >
            <View style={styles.row}>
                <View style={[styles.box, boxColors]}>
                    {icon && <Icon source={icon} color={colors.muted} />}
                    <TextInput
                        aria-label={label}
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                        placeholderTextColor={colors.muted}
                        cursorColor={colors.primary}
                        onFocus={() => setIsFocused(true)}
                        onBlur={() => setIsFocused(false)}
                        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }, style]}
                        {...inputProps}
                    />
                </View>
                {action}
            </View>
            <FieldError text={errorText} />
        </FieldGroup>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.s },
    box: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.s,
        paddingHorizontal: SPACING.m,
        borderWidth: 2,
        borderRadius: RADII.control,
    },
    input: { ...INPUT_TEXT_STYLE, flex: 1, minWidth: 0, minHeight: SIZES.touchTarget, paddingVertical: SPACING.m },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
});
