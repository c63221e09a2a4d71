import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeError } from '@api/errors';
import { createShortCodeSchema } from '@api/shortCodeSchema';
import Button from '@components/Button';
import ShortCodeField from '@components/ShortCodeField';
import { useServices } from '@hooks/useServices';

import ChoiceCard from './ChoiceCard';
import type { FarmFormProps } from './CreateFarmCard';

const FORM_SCHEMA = z.object({ inviteCode: createShortCodeSchema('Enter the invite code') });

const ERROR_TEXTS = { not_found: 'No farm has this code. Check it, or ask your admin for the current one' };

export default function JoinFarmCard({ prepareSubmission }: FarmFormProps): ReactElement {
    const { farm } = useServices();
    const form = useForm({ resolver: zodResolver(FORM_SCHEMA), defaultValues: { inviteCode: '' } });

    const joinFarm = form.handleSubmit(async ({ inviteCode }) => {
        try {
            if (!prepareSubmission || (await prepareSubmission())) await farm.joinFarm(inviteCode);
        } catch (error) {
            form.setError('inviteCode', { message: describeError(error, ERROR_TEXTS) });
        }
    });

    return (
        <ChoiceCard icon='people' title='Join a farm' text='Ask your admin for the invite code.'>
            <ShortCodeField
                control={form.control}
                name='inviteCode'
                label='Invite code'
                enterKeyHint='done'
                onSubmitEditing={() => joinFarm()}
                action={
                    <Button label='Join' variant='secondary' onPress={joinFarm} isBusy={form.formState.isSubmitting} />
                }
            />
        </ChoiceCard>
    );
}
