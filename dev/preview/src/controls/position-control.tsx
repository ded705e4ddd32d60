import { updatePreviewSettings, type PreviewSettings } from '../preview-settings';

const COORDINATES_PATTERN = String.raw`\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*`;

function applyPosition(input: HTMLInputElement): void {
  if (!input.validity.valid) return;
  const [lat, lon] = input.value.split(',').map(Number);
  updatePreviewSettings({ position: lat === undefined || lon === undefined ? null : { lat, lon } });
}

export function PositionControl({ position }: Pick<PreviewSettings, 'position'>) {
  return (
    <label>
      Position (latitude, longitude)
      <input
        placeholder="The center of the campus"
        pattern={COORDINATES_PATTERN}
        defaultValue={position ? `${position.lat}, ${position.lon}` : ''}
        onChange={(event) => applyPosition(event.target)}
      />
    </label>
  );
}
