import { Dimensions } from 'react-native';

import { createBrowserMap } from './browser-map';
import type { Host } from './host';
import { parseScenario } from './scenario';

const PHONE_WIDTH = 430;

/** Keeps the app at a phone's width, in the middle of a wide window. */
const PHONE_FRAME_CSS = `
  html { background: #d9dde6; }
  @media (prefers-color-scheme: dark) { html { background: #05070a; } }
  body { max-width: ${PHONE_WIDTH}px; margin: 0 auto; transform: translateZ(0); }
  input { outline: none; }
  /* On a phone a covered screen keeps its size, and so its scroll position. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

/** Makes the browser report a phone's width and text scale. */
function simulatePhone(fontScale = 1): void {
  const style = document.createElement('style');
  style.textContent = PHONE_FRAME_CSS;
  document.head.append(style);

  function overrideDimensions(): void {
    const dimensions = Dimensions.get('window');
    dimensions.fontScale = fontScale;
    dimensions.width = Math.min(dimensions.width, PHONE_WIDTH);
  }
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);
}

/** Takes the scenario from the URL, and draws the map with maplibre-gl. */
export const browserHost: Host = {
  prepareScenario: () => {
    const scenario = parseScenario(window.location.search);
    simulatePhone(scenario.fontScale);
    return scenario;
  },
  createMap: createBrowserMap,
};
