import './workbench.css';
import { clear } from 'idb-keyval';
import { useEffect, useRef, useState } from 'react';
import { getPreviewSettings, subscribeToPreviewSettings, updatePreviewSettings } from '../preview-settings';
import { ClockControl } from './clock-control';
import { PositionControl } from './position-control';
import { WalkControl } from './walk-control';

const TOGGLES = [
  { key: 'isOffline', label: 'Offline' },
  { key: 'isDialingDisabled', label: 'Disable dialing' },
  { key: 'isLocationDenied', label: 'Deny location' },
  { key: 'isRouteFixed', label: 'Use a fixed route' },
] as const;

const TEXT_SIZES = [1, 1.3, 1.6, 2];

/** The app in a phone-sized frame, beside the controls of the simulated phone. */
export function Workbench() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(getPreviewSettings);
  useEffect(() => subscribeToPreviewSettings(() => setSettings(getPreviewSettings())), []);

  const restartApp = () => frame.current?.contentWindow?.location.reload();

  async function reinstallApp(): Promise<void> {
    if (!window.confirm('Erase the preview’s diary, settings and downloads?')) return;
    await clear();
    updatePreviewSettings({ isLocationRequested: false });
    restartApp();
  }

  return (
    <div className="workbench">
      <iframe ref={frame} title="Campus Helper" src={location.href} allow="clipboard-write" />
      <aside>
        <h1>Preview controls</h1>
        <ClockControl settings={settings} onChange={restartApp} />
        {TOGGLES.map(({ key, label }) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={settings[key]}
              onChange={(event) => updatePreviewSettings({ [key]: event.target.checked })}
            />
            {label}
          </label>
        ))}
        <PositionControl position={settings.position} />
        <WalkControl walkSpeedMPerS={settings.walkSpeedMPerS} />
        <label>
          Text size
          <select
            value={settings.textSize}
            onChange={(event) => updatePreviewSettings({ textSize: Number(event.target.value) })}
          >
            {TEXT_SIZES.map((size) => (
              <option key={size} value={size}>
                {size * 100}%
              </option>
            ))}
          </select>
        </label>
        <button onClick={restartApp}>Restart the app</button>
        <button onClick={() => void reinstallApp()}>Erase the app’s data</button>
      </aside>
    </div>
  );
}
