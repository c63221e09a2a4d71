.phone {
    flex: none;
    padding: 10px;
    border-radius: 60px;
    background: #141a16;
    box-shadow:
        0 0 0 2px #48524b,
        0 24px 60px rgb(0 0 0 / 28%);
}

.phone iframe {
    display: block;
    border: 0;
    border-radius: 50px;
    background: #125a35;
}

/* A frame has no env(safe-area-inset-*), so the element that measures the insets is given those of the phone. */
.framed-app > [style*='safe-area-inset-top'] {
    padding: 54px 0 34px !important;
}
.framed-app .system-banner {
    top: 58px;
}

.system-bars {
    position: fixed;
    z-index: 9999;
    color-scheme: light dark;
    color: light-dark(#141a16, #fff);
    inset: 0;
    pointer-events: none;
}
.system-bars[data-locked='true'],
.framed-app:has([role='tab']:first-child[aria-selected='true']):has([aria-label='Map, satellite layer']) .status-bar {
    color: #fff;
}

.status-bar {
    display: grid;
    grid-template-columns: 1fr 112px 1fr;
    height: 32px;
    margin-top: 11px;
    font:
        16px Inter_600SemiBold,
        system-ui,
        sans-serif;
}

.status-bar > span {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 5px;
}
.camera-cutout {
    border-radius: 16px;
    background: #000;
}

.home-indicator {
    position: absolute;
    inset: auto 128px 8px;
    height: 5px;
    border-radius: 3px;
    background: currentcolor;
}

.framed-app:has(.lock-screen) {
    background: #125a35;
}

.framed-app:has(.lock-screen) #root {
    opacity: 0;
}

.lock-screen {
    position: fixed;
    z-index: 9999;
    inset: 0;
    display: flex;
    flex-direction: column;
    gap: 32px;
    width: 100%;
    padding: 150px 12px 48px;
    border: 0;
    background: linear-gradient(#125a35, #08200f);
    color: #fff;
    font:
        15px/20px Inter_400Regular,
        system-ui,
        sans-serif;
    cursor: pointer;
}

.lock-screen time {
    font:
        84px/1 Inter_600SemiBold,
        system-ui,
        sans-serif;
    letter-spacing: -2px;
}
.lock-screen small {
    margin-top: auto;
}
.lock-screen-notice {
    padding: 18px;
    border-radius: 20px;
    background: rgb(255 255 255 / 14%);
}
