// A worker thread does not inherit the main thread's TypeScript loader, so this file is JavaScript and registers one.
import { register } from 'tsx/esm/api';

register();
const moduleUrl = process.argv.at(-1);
const { default: runTask } = await import(moduleUrl);

export default runTask;
