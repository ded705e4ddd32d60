const appConfig = require('../../apps/mobile/tailwind.config');

// A browser has no system text size, so the preview scales each font size by a variable that its controls set.
const scaleLength = (length) => `calc(${length} * var(--font-scale))`;
const fontSize = Object.fromEntries(
  Object.entries(appConfig.theme.fontSize).map(([name, size]) => [
    name,
    Array.isArray(size) ? size.map(scaleLength) : scaleLength(size),
  ]),
);

module.exports = { ...appConfig, darkMode: 'class', theme: { ...appConfig.theme, fontSize } };
