import { type ReactElement, useState } from 'react';

import type { Task } from '@api/schema';
import { createTextSchema } from '@api/textSchema';
import AttachPhotoButton from '@components/AttachPhotoButton';
import Composer from '@components/Composer';
import { useAction } from '@hooks/useAction';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useServices } from '@hooks/useServices';
import type { LocalPhoto } from '@services/photos/photo';

interface CommentComposerProps {
    task: Task;
    /** Called before a comment or photo is appended to the timeline. */
    onAddEntry(): void;
}

const COMMENT_SCHEMA = createTextSchema('TaskComment');

export default function CommentComposer({ task, onAddEntry }: CommentComposerProps): ReactElement {
    const { tasks } = useServices();
    const [text, setText] = useState('');
    useDiscardGuard(text.trim() !== '');

    const comment = useAction(async (validText: string) => {
        onAddEntry();
        await tasks.addComment(task, validText);
        // What the user typed while the comment was being stored stays in the input.
        setText((currentText) => (currentText.startsWith(text) ? currentText.slice(text.length) : currentText));
    });
    const upload = useAction((photos: LocalPhoto[]) => {
        onAddEntry();
        return tasks.addPhotos(task.id, photos);
    });

    return (
        <Composer
            placeholder='Add a comment'
            text={text}
            textSchema={COMMENT_SCHEMA}
            onChangeText={setText}
            onSend={comment.runAction}
        >
            <AttachPhotoButton pickerKey={`task/${task.id}`} onPick={upload.runAction} />
        </Composer>
    );
}
