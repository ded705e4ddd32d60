import { WALK_SPEED_M_PER_S } from '@campus-helper/core/routing/speeds';
import { updatePreviewSettings, type PreviewSettings } from '../preview-settings';

const SPEEDS = [
  { label: 'Standing still', speedMPerS: 0 },
  { label: 'At a walking pace', speedMPerS: WALK_SPEED_M_PER_S },
  { label: '10 times as fast', speedMPerS: 10 * WALK_SPEED_M_PER_S },
];

export function WalkControl({ walkSpeedMPerS }: Pick<PreviewSettings, 'walkSpeedMPerS'>) {
  return (
    <label>
      Walk the route in Directions
      <select
        value={walkSpeedMPerS}
        onChange={(event) => updatePreviewSettings({ walkSpeedMPerS: Number(event.target.value) })}
      >
        {SPEEDS.map(({ label, speedMPerS }) => (
          <option key={label} value={speedMPerS}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}
