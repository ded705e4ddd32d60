import { DateTime } from 'luxon';
import { useEffect, useState } from 'react';
import { fetchCampus } from '../preview-backend';
import { updatePreviewSettings, type PreviewSettings } from '../preview-settings';

function formatInputValue({ clockOffsetMs, timeZone }: Pick<PreviewSettings, 'clockOffsetMs' | 'timeZone'>): string {
  return DateTime.fromMillis(Date.now() + clockOffsetMs, { zone: timeZone }).toFormat("yyyy-MM-dd'T'HH:mm");
}

export function ClockControl({ settings, onChange }: { settings: PreviewSettings; onChange: () => void }) {
  const [inputValue, setInputValue] = useState('');
  const { clockOffsetMs } = settings;

  useEffect(() => {
    void fetchCampus().then(({ timeZone }) => setInputValue(formatInputValue({ clockOffsetMs, timeZone })));
  }, [clockOffsetMs]);

  function applyClock(clock: Pick<PreviewSettings, 'clockOffsetMs' | 'timeZone'>): void {
    updatePreviewSettings(clock);
    onChange();
  }

  async function setCampusTime(): Promise<void> {
    const { timeZone } = await fetchCampus();
    applyClock({ timeZone, clockOffsetMs: DateTime.fromISO(inputValue, { zone: timeZone }).diffNow().toMillis() });
  }

  return (
    <>
      <label>
        Time on campus
        <input
          type="datetime-local"
          required
          value={inputValue}
          onChange={(event) => setInputValue(event.target.value)}
        />
      </label>
      <button disabled={!inputValue} onClick={() => void setCampusTime()}>
        Set the clock
      </button>
      {clockOffsetMs !== 0 && (
        <button onClick={() => applyClock({ clockOffsetMs: 0, timeZone: 'system' })}>Use the real time</button>
      )}
    </>
  );
}
