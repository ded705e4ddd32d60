import { createCampusClock, type CampusClock } from '@campus-helper/core/hours/campus-clock';
import { CAMPUS_TIME_ZONE, parseCampusTime } from './content';

export function buildCampusClock(campusTime: string): CampusClock {
  return createCampusClock(parseCampusTime(campusTime).toMillis(), CAMPUS_TIME_ZONE);
}
