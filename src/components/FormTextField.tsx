import type { ReactElement } from 'react';

import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import TextField, { type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends Omit<
    TextFieldProps,
    'value' | 'errorText' | 'ref'
> {
    control: Control<Values>;
    name: FieldPathByValue<Values, string>;
}

/** A TextField whose value and error belong to a react-hook-form form. */
export default function FormTextField<Values extends FieldValues>({
    control,
    name,
    ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
    return (
        <Controller
            control={control}
            name={name}
            render={({ field, fieldState }) => (
                <TextField
                    ref={field.ref}
                    value={field.value}
                    onChangeText={field.onChange}
                    errorText={fieldState.error?.message}
                    {...fieldProps}
                />
            )}
        />
    );
}
