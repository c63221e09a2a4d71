import { useAction } from './useAction';
import { useServices } from './useServices';

/** Returns a function that copies text to the clipboard and confirms it with noticeTitle. It never rejects. */
export function useCopyText(noticeTitle: string = 'Text copied'): (text: string) => Promise<void> {
    const { notices, platform } = useServices();
    return useAction(async (text: string) => {
        await platform.device.copyText(text);
        notices.showNotice({ kind: 'success', title: noticeTitle });
    }).runAction;
}
