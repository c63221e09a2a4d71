import type { ReactElement } from 'react';

import type { FieldValues } from 'react-hook-form';

import FormTextField, { type FormTextFieldProps } from './FormTextField';

/** The input for an invite code or friend code. */
export default function ShortCodeField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactElement {
    return (
        <FormTextField
            hint='8 characters'
            placeholder='XXXX XXXX'
            autoCapitalize='characters'
            autoComplete='off'
            autoCorrect={false}
            {...props}
        />
    );
}
