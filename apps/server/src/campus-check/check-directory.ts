import { buildGraph } from '@campus-helper/core/routing/build-graph';
import { loadContentFile } from '../content/content-file';
import type { ContentReport } from '../content/validation/validate-content';
import { loadOsm, MapFileError } from '../map/load-osm';
import { checkReachability } from '../routing/reachability';

/** Lists the problems of a campus's content file and map file. */
export async function checkCampusDirectory(campusDirectory: string): Promise<ContentReport> {
  const report = await loadContentFile(campusDirectory);
  try {
    const osm = await loadOsm(campusDirectory);
    if (report.content) {
      const { campus, buildings } = report.content;
      const { errors, warnings } = checkReachability(buildGraph(osm, { bounds: campus.bounds, buildings }));
      report.errors.push(...errors);
      report.warnings.push(...warnings);
    }
  } catch (error) {
    if (!(error instanceof MapFileError)) throw error;
    report.errors.push(error.message);
  }
  return report;
}
