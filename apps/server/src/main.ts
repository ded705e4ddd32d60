import { parseConfig } from './config';
import { runServerProcess } from './run-server-process';
import { startServer } from './start-server';

await runServerProcess(() => {
  const config = parseConfig(process.env);
  return startServer(config);
});
