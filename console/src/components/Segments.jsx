import { ToggleButton, ToggleButtonGroup } from '@mui/material';

/** `options` maps each value to its label. */
export function Segments({ label, options, value, onChange }) {
  return (
    <ToggleButtonGroup
      aria-label={label}
      value={value}
      onChange={(_event, nextValue) => onChange(nextValue ?? value)}
      exclusive
    >
      {Object.entries(options).map(([optionValue, optionLabel]) => (
        <ToggleButton key={optionValue} value={optionValue}>
          {optionLabel}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}
