import type { ReactElement } from 'react';

import ColorPicker from '@components/ColorPicker';
import FieldGroup from '@components/FieldGroup';
import { useMe } from '@hooks/useMe';
import { useMembers } from '@hooks/useTeam';
import { MEMBER_COLOURS } from '@services/session/profileRules';
import { getFirstName } from '@util/text';
import { FIXED_COLORS } from '@util/theme';

interface MemberColourPickerProps {
    selectedColour: string;
    onSelect(colour: string): void;
}

/** The palette of member colours, with a hint if a teammate has the selected one. */
export default function MemberColourPicker({ selectedColour, onSelect }: MemberColourPickerProps): ReactElement {
    const { user } = useMe();
    const teammate = useMembers().find(({ userId, colour }) => userId !== user.id && colour === selectedColour);
    return (
        <FieldGroup
            label='Your colour'
            hint={teammate && `${getFirstName(teammate.displayName)} has this colour too`}
            hintColor='warning'
        >
            <ColorPicker
                palette={MEMBER_COLOURS}
                selectedColor={selectedColour}
                markColor={FIXED_COLORS.white}
                columnCount={6}
                onSelect={onSelect}
            />
        </FieldGroup>
    );
}
