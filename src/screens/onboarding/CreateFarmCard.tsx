import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeError } from '@api/errors';
import { TEXT_LIMITS } from '@api/textLimits.gen';
import { createTextSchema } from '@api/textSchema';
import Button from '@components/Button';
import FormTextField from '@components/FormTextField';
import { useServices } from '@hooks/useServices';

import ChoiceCard from './ChoiceCard';

export interface FarmFormProps {
    /** Runs before the request. Resolves to false to cancel the submission. */
    prepareSubmission?(): Promise<boolean>;
}

const FORM_SCHEMA = z.object({ name: createTextSchema('FarmName', 'Enter the name of your farm') });

export default function CreateFarmCard({ prepareSubmission }: FarmFormProps): ReactElement {
    const { farm } = useServices();
    const form = useForm({ resolver: zodResolver(FORM_SCHEMA), defaultValues: { name: '' } });

    const createFarm = form.handleSubmit(async ({ name }) => {
        try {
            if (!prepareSubmission || (await prepareSubmission())) await farm.createFarm(name);
        } catch (error) {
            form.setError('name', { message: describeError(error) });
        }
    });

    return (
        <ChoiceCard icon={{ material: 'barn' }} title='Create a farm' text="You'll be its admin.">
            <FormTextField
                control={form.control}
                name='name'
                label='Farm name'
                placeholder='What your team calls it'
                characterLimit={TEXT_LIMITS.FarmName.maxLength}
                autoCapitalize='words'
                enterKeyHint='done'
                onSubmitEditing={() => createFarm()}
            />
            <Button label='Create farm' onPress={createFarm} isBusy={form.formState.isSubmitting} />
        </ChoiceCard>
    );
}
