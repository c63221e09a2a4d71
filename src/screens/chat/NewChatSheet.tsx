import { Fragment, type ReactElement } from 'react';

import type { ChatContact, Person } from '@api/schema';
import Avatar from '@components/Avatar';
import ListRow from '@components/ListRow';
import Pill from '@components/Pill';
import SectionHeader from '@components/SectionHeader';
import Sheet from '@components/Sheet';
import SheetHeader from '@components/SheetHeader';
import { useMe } from '@hooks/useMe';
import { useOpenDirectChat } from '@hooks/useOpenDirectChat';
import { buildContactSections } from '@services/chat/contactSections';

import { RELATION_LABELS } from './chatTexts';

export default function NewChatSheet({
    contacts,
    onClose,
}: {
    contacts: ChatContact[];
    onClose(): void;
}): ReactElement {
    const sections = buildContactSections(contacts, useMe());
    const openDirectChat = useOpenDirectChat();

    function selectPerson(person: Person): void {
        onClose();
        openDirectChat(person);
    }

    return (
        <Sheet onClose={onClose}>
            <SheetHeader title='New chat' onClose={onClose} />
            {sections.map(({ key, title, data }) => (
                <Fragment key={key}>
                    {title && <SectionHeader title={title} />}
                    {data.map(({ person, relation }, index) => (
                        <ListRow
                            key={person.userId}
                            title={person.displayName}
                            accessibilityLabel={`Chat with ${person.displayName}`}
                            leading={<Avatar person={person} />}
                            trailing={relation === 'admin' && <Pill label={RELATION_LABELS.admin} tone='primary' />}
                            hasChevron
                            hasSeparator={index < data.length - 1}
                            onPress={() => selectPerson(person)}
                        />
                    ))}
                </Fragment>
            ))}
        </Sheet>
    );
}
