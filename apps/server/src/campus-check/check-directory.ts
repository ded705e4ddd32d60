import { loadContentFile } from '../content/content-file';
import type { ContentReport } from '../content/validation/validate-content';
import { loadOsm, MapFileError } from '../map/load-osm';

/** Lists the problems of a campus's content file and map file. */
export async function checkCampusDirectory(campusDirectory: string): Promise<ContentReport> {
  const report = await loadContentFile(campusDirectory);
  try {
    await loadOsm(campusDirectory);
  } catch (error) {
    if (!(error instanceof MapFileError)) throw error;
    report.errors.push(error.message);
  }
  return report;
}
