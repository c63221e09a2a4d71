import type { Notifier } from '@platform/notifier';

export function createPreviewNotifier(): Notifier {
    return {};
}
