import './systemBanner.css';

interface SystemBanner {
    title: string;
    text: string;
    onPress?(): void;
}

const VISIBLE_DURATION_MS = 6000;

/** Stands in for what the operating system draws over the app, such as a notification or the share sheet. */
export function showSystemBanner({ title, text, onPress }: SystemBanner): void {
    document.querySelector('.system-banner')?.remove();
    const banner = Object.assign(document.createElement('button'), { className: 'system-banner' });
    banner.append(Object.assign(document.createElement('strong'), { textContent: title }), text);
    banner.addEventListener('click', () => {
        banner.remove();
        onPress?.();
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}

export function showSettingsBanner(): void {
    showSystemBanner({ title: 'System settings', text: 'Change permissions in the panel beside the phone.' });
}
