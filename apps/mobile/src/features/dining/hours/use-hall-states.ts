import { createCampusClock, type CampusClock } from '@campus-helper/core/hours/campus-clock';
import { MINUTE_MS } from '@campus-helper/core/time/durations';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useAdapters } from '../../../adapters/adapters';
import type { ContentOverview } from '../../../data/content/content-repository';
import { useContentSection } from '../../../data/content/use-content';
import { useStores } from '../../../data/stores';
import { getHallState, listHallSchedules, type HallState } from './hall-state';

interface CampusSnapshot {
  clock: CampusClock;
  hallStates: HallState[];
}

const snapshotsByOverview = new WeakMap<ContentOverview, CampusSnapshot>();

/** Computes one snapshot a minute for all components. A state that did not change keeps its identity. */
function getSnapshot(overview: ContentOverview, nowMs: number): CampusSnapshot {
  const minuteMs = nowMs - (nowMs % MINUTE_MS);
  const previous = snapshotsByOverview.get(overview);
  if (previous?.clock.nowMs === minuteMs) return previous;

  const clock = createCampusClock(minuteMs, overview.campus.timeZone);
  const schedules = previous?.hallStates ?? listHallSchedules(overview.halls, overview.hoursRules);
  const hallStates = schedules.map((schedule) => getHallState(schedule, clock));
  const snapshot = { clock, hallStates: replaceEqualDeep(previous?.hallStates, hallStates) };
  snapshotsByOverview.set(overview, snapshot);
  return snapshot;
}

/** Returns undefined while the content is being read, and null without content. */
function useSnapshotValue<Value>(selectValue: (snapshot: CampusSnapshot) => Value): Value | null | undefined {
  const overview = useContentSection('overview');
  const { clock } = useAdapters();
  const { minuteTicker } = useStores();
  return useSyncExternalStore(
    minuteTicker.subscribe,
    () => overview && selectValue(getSnapshot(overview, clock.getTimeMs())),
  );
}

export function useHallStates(): HallState[] | null | undefined {
  return useSnapshotValue((snapshot) => snapshot.hallStates);
}

export function useHallState(hallId: string): HallState | 'not-found' | null | undefined {
  return useSnapshotValue((snapshot) => snapshot.hallStates.find(({ hall }) => hall.id === hallId) ?? 'not-found');
}

/** Derives a value from the campus's clock, and re-renders when a minute tick changes it. */
export function useCampusClockValue<Value extends string | number | boolean | null>(
  selectValue: (clock: CampusClock) => Value,
): Value | null {
  return useSnapshotValue((snapshot) => selectValue(snapshot.clock)) ?? null;
}
