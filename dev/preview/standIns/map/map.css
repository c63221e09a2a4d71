.preview-map {
    --ground-color: #55683a;
    --grid-color: rgb(255 255 255 / 10%);
    --logo-color: #fff;
    --imagery-filter: none;
    position: absolute;
    inset: 0;
    isolation: isolate;
}

.preview-map[data-layer='standard'] {
    --ground-color: #e6eedb;
    --grid-color: rgb(0 0 0 / 6%);
    --logo-color: #444;
    --imagery-filter: contrast(0.3) brightness(1.85) saturate(1.2);
}

.preview-map[data-layer='standard'][data-theme='dark'] {
    --ground-color: #232d2b;
    --grid-color: rgb(255 255 255 / 6%);
    --logo-color: #fff;
    --imagery-filter: contrast(0.55) brightness(0.42) saturate(0.7) hue-rotate(70deg);
}

.preview-map .leaflet-container {
    position: absolute;
    inset: 0;
    z-index: 0;
    outline: none;
    background:
        linear-gradient(var(--grid-color) 1px, transparent 1px) 0 0 / 32px 32px,
        linear-gradient(90deg, var(--grid-color) 1px, transparent 1px) 0 0 / 32px 32px,
        var(--ground-color);
}

.preview-map .leaflet-image-layer {
    filter: var(--imagery-filter);
    mask:
        linear-gradient(transparent, #000 4% 96%, transparent) intersect,
        linear-gradient(90deg, transparent, #000 6% 94%, transparent);
}

.preview-map path {
    outline: none;
}

.preview-map-marker {
    position: absolute;
    display: flex;
    flex-direction: column;
    align-items: stretch;
    /* A phone draws a marker into an image of its declared size. */
    overflow: hidden;
    padding: 0;
    border: 0;
    background: none;
    cursor: pointer;
}

/* Drawn where Google's logo is on a phone. */
.preview-map-logo {
    position: absolute;
    left: 0;
    margin: 6px 12px;
    color: var(--logo-color);
    font: 12px Inter_600SemiBold;
    pointer-events: none;
}
