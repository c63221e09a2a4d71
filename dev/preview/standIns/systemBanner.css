.system-banner {
    position: fixed;
    z-index: 10000;
    top: calc(env(safe-area-inset-top) + 8px);
    left: 3%;
    display: grid;
    width: 94%;
    padding: 12px 16px;
    border: 0;
    border-radius: 20px;
    background: #2c2c2e;
    box-shadow: 0 6px 24px rgb(0 0 0 / 35%);
    color: #fff;
    font:
        14px/20px Inter_400Regular,
        system-ui,
        sans-serif;
    text-align: left;
    overflow-wrap: anywhere;
    cursor: pointer;
}
