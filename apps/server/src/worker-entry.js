// A worker thread does not inherit the main thread's TypeScript loader, so this file is JavaScript and registers one.
const moduleUrl = process.argv.at(-1);
if (moduleUrl.endsWith('.ts')) (await import('tsx/esm/api')).register();
let taskModule;

// The import is part of the task, so that a module that fails to load rejects the task instead of leaving it queued.
export default async function runTask(task) {
  taskModule ??= await import(moduleUrl);
  return taskModule.default(task);
}
