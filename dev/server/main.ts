import { parseConfig } from '../../apps/server/src/config';
import { runServerProcess } from '../../apps/server/src/run-server-process';
import { startServer } from '../../apps/server/src/start-server';
import { selectSampleEndpoints } from './sample-endpoints';

await runServerProcess(() => {
  const config = parseConfig({ ...process.env, CAMPUS_DIRECTORY: process.env.CAMPUS_DIRECTORY || 'dev/sample-campus' });
  return startServer(config, selectSampleEndpoints(config, process.env.SAMPLE_TIME));
});
