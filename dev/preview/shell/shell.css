.shell {
    --surface: light-dark(#fff, #19201b);
    --subtle: light-dark(#f2f4f1, #27312a);
    --muted: light-dark(#5a655d, #9faca2);
    --primary: light-dark(#17693f, #62cf8f);

    position: fixed;
    inset: 0;
    display: flex;
    align-items: center;
    justify-content: center;
    gap: clamp(16px, 4vw, 64px);
    color-scheme: light dark;
    background: light-dark(#e7ece5, #0a0d0b);
    color: light-dark(#141a16, #eff3ef);
    font:
        14px/20px Inter_400Regular,
        system-ui,
        sans-serif;
}

.panel {
    display: grid;
    gap: 10px;
    width: 430px;
    max-height: 100vh;
    box-sizing: border-box;
    padding-block: 12px;
    overflow-y: auto;
}

.panel :is(h1, h2, p) {
    margin: 0;
}
.panel :is(h2, p) {
    color: var(--muted);
}
.panel :is(h1, h2, button, output) {
    font-family: Inter_600SemiBold, system-ui, sans-serif;
    font-weight: normal;
}
.panel h1 {
    font-size: 24px;
    line-height: 30px;
    letter-spacing: -0.4px;
}
.panel h2 {
    font-size: 12px;
    line-height: 16px;
}

.panel section {
    display: grid;
    gap: 8px;
    padding: 12px 16px;
    border-radius: 16px;
    background: var(--surface);
}

.panel :is(button, select) {
    height: 32px;
    padding-inline: 10px;
    border: 0;
    border-radius: 9px;
    background: var(--subtle);
    color: inherit;
    font-size: 13px;
    cursor: pointer;
}

.panel select {
    font-family: inherit;
}
.panel button:active {
    opacity: 0.6;
}
.panel button[aria-pressed='true'] {
    background: var(--primary);
    color: var(--surface);
}

.panel-row {
    display: grid;
    grid-template-columns: 72px 1fr;
    align-items: center;
}
.panel-segments {
    display: grid;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    border-radius: 9px;
    background: var(--subtle);
}
.panel-segments button {
    padding: 0;
}

.panel-code {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    overflow-wrap: anywhere;
}
.panel-code output {
    flex: none;
    color: var(--primary);
    font-size: 24px;
    line-height: 28px;
    letter-spacing: 3px;
    user-select: all;
}

.panel-switches {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px 28px;
}
.panel-switches label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    cursor: pointer;
}

.panel-switches input {
    appearance: none;
    width: 36px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: radial-gradient(circle, var(--surface) 8px, transparent 8.5px) left / 22px no-repeat var(--muted);
    transition: background 0.15s;
    cursor: inherit;
}

.panel-switches input:checked {
    background-color: var(--primary);
    background-position: right;
}
