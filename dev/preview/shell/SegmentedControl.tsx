import type { ReactElement } from 'react';

interface SegmentedControlProps<Value> {
    label: string;
    /** Values by their label. */
    options: Record<string, Value>;
    value: Value;
    onChange(value: Value): void;
}

export default function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
    const { label, options, value, onChange } = props;
    return (
        <div className='panel-row'>
            {label}
            <div role='group' aria-label={label} className='panel-segments'>
                {Object.entries(options).map(([optionLabel, option]) => (
                    <button key={optionLabel} aria-pressed={option === value} onClick={() => onChange(option)}>
                        {optionLabel}
                    </button>
                ))}
            </div>
        </div>
    );
}
