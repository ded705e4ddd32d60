import { parseArgs } from 'node:util';
import { z } from 'zod';
import { checkCampusDirectory } from './campus-check/check-directory';
import { formatHoursReport } from './campus-check/format-hours';
import { formatProblems } from './campus-check/format-problems';

const USAGE = 'Usage: npm run check:campus -- DIRECTORY [--date YYYY-MM-DD] [--all]';
const WARNINGS_SHOWN_PER_KIND = 5;

function parseCommandLine() {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: { date: { type: 'string' }, all: { type: 'boolean' } },
    });
    const [campusDirectory] = positionals;
    if (campusDirectory === undefined || positionals.length > 1) {
      throw new Error(`Expected one DIRECTORY; received ${positionals.length}`);
    }
    if (values.date !== undefined && !z.iso.date().safeParse(values.date).success) {
      throw new Error(`--date must be a date written YYYY-MM-DD; received "${values.date}"`);
    }
    return { campusDirectory, date: values.date, warningLimit: values.all ? Infinity : WARNINGS_SHOWN_PER_KIND };
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
}

const { campusDirectory, date, warningLimit } = parseCommandLine();
const report = await checkCampusDirectory(campusDirectory);
if (date && report.content) console.log(`${formatHoursReport(report.content, date)}\n`);
console.log(formatProblems(report, warningLimit));
process.exitCode = report.errors.length > 0 ? 1 : 0;
