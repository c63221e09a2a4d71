import './photosDialog.css';

import { type ReactElement, useState } from 'react';

import { Asset } from 'expo-asset';
import { createRoot } from 'react-dom/client';

import barn from '../../demo/assets/barn.jpg';
import fuel from '../../demo/assets/fuel.jpg';
import gate from '../../demo/assets/gate.jpg';
import gullyDetail from '../../demo/assets/gully-detail.jpg';
import gully from '../../demo/assets/gully.jpg';
import oilFilter from '../../demo/assets/oil-filter.jpg';
import pond from '../../demo/assets/pond.jpg';
import powerLine from '../../demo/assets/power-line.jpg';
import wheat from '../../demo/assets/wheat.jpg';

const DEMO_PHOTOS = {
    gully,
    'gully-detail': gullyDetail,
    pond,
    gate,
    fuel,
    barn,
    'power-line': powerLine,
    'oil-filter': oilFilter,
    wheat,
};

interface PhotoDialogProps {
    title: string;
    maxCount: number;
    onClose(uris: string[]): void;
}

/** Stands in for the system's camera and gallery. Resolves to the URIs of the chosen demo photos or files. */
export async function openPhotoDialog(title: string, maxCount: number): Promise<string[]> {
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    const uris = await new Promise<string[]>((resolve) =>
        root.render(<PhotoDialog title={title} maxCount={maxCount} onClose={resolve} />),
    );
    root.unmount();
    container.remove();
    return uris;
}

function PhotoDialog({ title, maxCount, onClose }: PhotoDialogProps): ReactElement {
    const [selectedUris, setSelectedUris] = useState<string[]>([]);

    function toggleUri(uri: string): void {
        const otherUris = selectedUris.filter((other) => other !== uri);
        setSelectedUris(selectedUris.includes(uri) ? otherUris : [...otherUris, uri].slice(-maxCount));
    }

    return (
        <div role='dialog' aria-label={title} className='photo-dialog'>
            <header>
                <button onClick={() => onClose([])}>Cancel</button>
                <strong>{title}</strong>
                <button disabled={selectedUris.length === 0} onClick={() => onClose(selectedUris)}>
                    Add
                </button>
            </header>
            <div className='photo-dialog-grid'>
                {Object.entries(DEMO_PHOTOS).map(([name, assetId]) => {
                    const { uri } = Asset.fromModule(assetId);
                    return (
                        <button key={name} aria-pressed={selectedUris.includes(uri)} onClick={() => toggleUri(uri)}>
                            <img src={uri} alt={name} />
                        </button>
                    );
                })}
            </div>
            <label>
                Choose a file…
                <input
                    hidden
                    type='file'
                    accept='image/*'
                    multiple={maxCount > 1}
                    onChange={({ target }) =>
                        onClose(Array.from(target.files ?? [], (file) => URL.createObjectURL(file)))
                    }
                />
            </label>
        </div>
    );
}
