import { App } from '../../../apps/mobile/src/app-root';
import { LIMITED_FONT_SCALE } from '../../../apps/mobile/src/ui/tokens';
import { createPreviewAdapters } from './adapters/preview-adapters';
import { enableSimulatedWalks } from './adapters/simulated-walk';
import { Workbench } from './controls/workbench';
import { getPreviewSettings, subscribeToPreviewSettings } from './preview-settings';

const MIN_WORKBENCH_WIDTH = 860;

// A wide window shows the controls beside a phone-sized frame, in which this page loads again as the app alone.
const isWorkbench = window.self === window.top && window.innerWidth >= MIN_WORKBENCH_WIDTH;
const adapters = createPreviewAdapters();

function applyTextSize(): void {
  const { textSize } = getPreviewSettings();
  document.documentElement.style.setProperty('--text-size', String(textSize));
  document.documentElement.style.setProperty('--limited-text-size', String(Math.min(textSize, LIMITED_FONT_SCALE)));
}

applyTextSize();
subscribeToPreviewSettings(applyTextSize);
if (!isWorkbench) enableSimulatedWalks();

export function PreviewRoot() {
  return isWorkbench ? <Workbench /> : <App adapters={adapters} />;
}
