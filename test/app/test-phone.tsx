import type { Content } from '@campus-helper/core/content/schema';
import { jest } from '@jest/globals';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler, type ProfilerOnRenderCallback, type PropsWithChildren } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { AdaptersContext, type Adapters } from '../../apps/mobile/src/adapters/adapters';
import type { AllDayEvent } from '../../apps/mobile/src/adapters/device-calendar';
import type { Confirmation } from '../../apps/mobile/src/adapters/system';
import { createHttpClient } from '../../apps/mobile/src/api/http-client';
import { createHttpServices } from '../../apps/mobile/src/api/http-services';
import { buildContent, CAMPUS_TIME_ZONE, parseCampusTime } from '../builders/content';
import { MemoryMapFiles } from '../support/memory-map-files';
import { createTestStorage } from '../support/test-storage';
import { FakeBackend } from './fake-backend';
import { FakeDatePicker } from './fake-date-picker';
import { FakeFileSharing } from './fake-file-sharing';
import { FakeLocation } from './fake-location';
import { FakeBottomSheet, FakeMapView } from './fake-map-view';

/** Long enough for the reads and downloads that a screen starts, and far shorter than any timeout of the app. */
const SETTLE_MS = 50;
const SETTLE_PASS_COUNT = 5;

export interface TestPhoneOptions {
  content?: Content;
  /** The wall-clock time on campus; Wednesday 2026-12-02 at noon by default. */
  time?: string;
  /** The device's time zone; the campus's by default. */
  timeZone?: string;
  isOnline?: boolean;
  adapters?: Partial<Adapters>;
  onRender?: ProfilerOnRenderCallback;
}

/** Advances the timers and the clock, then lets the app finish what that started. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Each pass ends with a React commit, whose effects can start further work.
  for (let pass = 0; pass < SETTLE_PASS_COUNT; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS / SETTLE_PASS_COUNT));
  }
}

/** A phone that runs the real routes and HTTP services on real SQLite. Its storage outlives a restart. */
export class TestPhone {
  readonly storage = createTestStorage();
  readonly backend: FakeBackend;
  readonly fileSharing = new FakeFileSharing();
  readonly location = new FakeLocation();
  readonly calendarEvents: AllDayEvent[] = [];
  readonly offlineMapFiles = new MemoryMapFiles();
  readonly dialedUrls: string[] = [];
  readonly confirmations: Confirmation[] = [];
  timeZone: string;
  canDial = true;
  /** The user's answer to a confirmation dialog. */
  confirmsActions = true;
  isScreenReaderEnabled = false;

  private readonly options: TestPhoneOptions;
  private readonly connectivityListeners = new Set<(isOnline: boolean) => void>();
  private readonly appStateListeners = new Set<(state: AppStateStatus) => void>();
  private readonly backButtonListeners = new Set<() => void>();
  private isOnline: boolean;
  private isRunning = false;

  constructor(options: TestPhoneOptions = {}) {
    this.options = options;
    this.backend = new FakeBackend(options.content ?? buildContent());
    this.timeZone = options.timeZone ?? CAMPUS_TIME_ZONE;
    this.isOnline = options.isOnline ?? true;
    jest.useFakeTimers({ now: parseCampusTime(options.time ?? '2026-12-02T12:00').toMillis() });
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      this.appStateListeners.add(listener);
      return { remove: () => this.appStateListeners.delete(listener) };
    });
  }

  /** Starts the app, or restarts it. */
  async launchApp(initialUrl = '/'): Promise<void> {
    if (this.isRunning) screen.unmount();
    this.isRunning = true;
    const adapters = this.createAdapters();
    const { onRender = () => undefined } = this.options;
    const wrapper = ({ children }: PropsWithChildren) => (
      <Profiler id="app" onRender={onRender}>
        <AdaptersContext value={adapters}>{children}</AdaptersContext>
      </Profiler>
    );
    renderRouter('apps/mobile/src/app', { initialUrl, wrapper });
    await advanceTime();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.isOnline = isOnline;
    act(() => this.connectivityListeners.forEach((listener) => listener(isOnline)));
    await advanceTime();
  }

  /** Moves the clock without running any timer, as while the app is closed. */
  setTime(campusTime: string): void {
    jest.setSystemTime(parseCampusTime(campusTime).toMillis());
  }

  enterBackground(): void {
    act(() => this.appStateListeners.forEach((listener) => listener('background')));
  }

  /** Puts the app in the background, and returns to it at `campusTime`. */
  async resumeAt(campusTime: string): Promise<void> {
    this.enterBackground();
    this.setTime(campusTime);
    act(() => this.appStateListeners.forEach((listener) => listener('active')));
    await advanceTime();
  }

  /** Presses Android's back button on a screen that intercepts it. */
  async pressBackButton(): Promise<void> {
    const listener = [...this.backButtonListeners].at(-1);
    if (!listener) throw new Error('No screen intercepts the back button');
    act(listener);
    await advanceTime();
  }

  private createAdapters(): Adapters {
    const client = createHttpClient('http://127.0.0.1', (url, init) =>
      this.isOnline ? this.backend.fetch(url, init) : Promise.reject(new TypeError('Network request failed')),
    );
    return {
      ...createHttpServices(client),
      BottomSheet: FakeBottomSheet,
      clock: { getTimeMs: () => Date.now(), getTimeZone: () => this.timeZone },
      confirmAction: async (confirmation) => {
        this.confirmations.push(confirmation);
        return this.confirmsActions;
      },
      connectivity: {
        subscribe: (listener) => {
          listener(this.isOnline);
          this.connectivityListeners.add(listener);
          return () => this.connectivityListeners.delete(listener);
        },
      },
      databaseFiles: this.storage.databaseFiles,
      DatePicker: FakeDatePicker,
      deviceCalendar: {
        addEvent: async (event) => {
          this.calendarEvents.push(event);
          return 'saved';
        },
      },
      dialer: {
        dial: async (telUrl) => {
          this.dialedUrls.push(telUrl);
          return this.canDial;
        },
      },
      fileSharing: this.fileSharing,
      locationProvider: this.location,
      MapView: FakeMapView,
      offlineMapFiles: this.offlineMapFiles,
      systemInterface: {
        interceptBackButton: (listener) => {
          this.backButtonListeners.add(listener);
          return () => this.backButtonListeners.delete(listener);
        },
        isScreenReaderEnabled: async () => this.isScreenReaderEnabled,
        setAppearance: jest.fn(),
      },
      ...this.options.adapters,
    };
  }
}

export async function launchApp(options: TestPhoneOptions & { url?: string } = {}): Promise<TestPhone> {
  const phone = new TestPhone(options);
  await phone.launchApp(options.url);
  return phone;
}
