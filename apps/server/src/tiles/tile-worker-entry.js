// A worker thread does not inherit the main thread's TypeScript loader, so this file is JavaScript and registers one.
import { register } from 'tsx/esm/api';

register();
const { renderTile } = await import('./tile-worker');

export default renderTile;
