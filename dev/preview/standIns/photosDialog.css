.photo-dialog {
    position: fixed;
    z-index: 9000;
    inset: 0;
    display: grid;
    align-content: end;
    background: rgb(0 0 0 / 30%);
    color: #fff;
    font:
        16px/22px Inter_400Regular,
        system-ui,
        sans-serif;
}

.photo-dialog > * {
    background: #1c1c1e;
}

.photo-dialog header {
    display: grid;
    grid-template-columns: 88px 1fr 88px;
    align-items: center;
    border-radius: 20px 20px 0 0;
    text-align: center;
}

.photo-dialog button {
    min-height: 56px;
    padding: 0;
    border: 0;
    background: none;
    color: #6cb4ff;
    font: inherit;
    cursor: pointer;
}

.photo-dialog button:disabled {
    color: #8e8e93;
}

.photo-dialog-grid {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 2px;
    max-height: 70vh;
    overflow-y: auto;
}

.photo-dialog img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    object-fit: cover;
}

.photo-dialog [aria-pressed='true'] img {
    outline: 6px solid #0a84ff;
    outline-offset: -6px;
}

.photo-dialog label {
    padding: 16px 16px calc(env(safe-area-inset-bottom) + 16px);
    color: #6cb4ff;
    text-align: center;
    cursor: pointer;
}
