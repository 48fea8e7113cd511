import type { Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NoticeStore } from '@/core/notices/notice-store';
import type {
  OpenStoredValue,
  StorageError,
} from '@/core/storage/stored-value';
import { MINUTE_MS, SECOND_MS } from '@/core/time/durations';
import type { CatalogStore } from '@/features/catalog/presentation/catalog-store';
import type { RideHistoryStore } from '@/features/journeys/presentation/ride-history-store';

import { advanceRide } from '../domain/advance-ride';
import type { RideEvent, RidePrompt, RideSession } from '../domain/models';
import type { RideLocationError } from '../domain/ports/ride-location-provider';
import type { SpeechError } from '../domain/ports/speech-synthesizer';
import { createRideSession, isRideActive } from '../domain/ride-session';
import { getRideStatus, type RideStatus } from '../domain/ride-status';
import { rideMessages } from './i18n';
import { type AnnouncerOptions, createAnnouncer } from './ride-store-announcer';
import {
  createLocationController,
  type LocationControllerOptions,
} from './ride-store-location';
import { createRidePersistence } from './ride-store-persistence';

const TICK_INTERVAL_MS = 2 * SECOND_MS;
const DOUBLE_TAP_INTERVAL_MS = 400;

/** An older outcome is dismissed when the app returns to the foreground. */
const OUTCOME_RETENTION_MS = 15 * MINUTE_MS;

export interface Ride {
  readonly session: RideSession;
  readonly status: RideStatus;
}

export type RideRequest = Pick<RideSession, 'journeyId' | 'legs'>;

export type ManualRideEvent = Extract<
  RideEvent,
  { type: 'board' | 'nextStop' | 'previousStop' }
>;

export interface RideStoreState {
  /** The running ride, or an ended one whose outcome is yet to be dismissed. */
  readonly ride: Ride | null;
  /** A ride that would replace the running one, until the rider decides. */
  readonly pendingRequest: RideRequest | null;
  readonly locationError: RideLocationError | null;
  readonly speechError: SpeechError | null;
  readonly canNotify: boolean;
  /** Returns false if another ride runs, which sets `pendingRequest` instead. */
  readonly requestRide: (request: RideRequest) => boolean;
  readonly confirmRequest: () => void;
  readonly cancelRequest: () => void;
  /** Ignores the second tap of a double tap. */
  readonly correctProgress: (event: ManualRideEvent) => Promise<void>;
  readonly stopRide: () => Promise<void>;
  /** Removes a ride that has ended, and leaves a running one alone. */
  readonly dismissOutcome: () => Promise<void>;
  readonly load: () => Promise<void>;
  /** Resumes a stored ride; needs no view. Returns the stop function. */
  readonly start: () => () => void;
  readonly clear: () => Promise<Result<void, StorageError>>;
}

export type RideStore = StoreApi<RideStoreState>;

interface RideStoreOptions extends AnnouncerOptions, LocationControllerOptions {
  readonly catalogStore: CatalogStore;
  readonly rideHistoryStore: RideHistoryStore;
  readonly noticeStore: NoticeStore;
  readonly openStoredValue: OpenStoredValue;
  readonly createId: () => string;
}

function getRequestKey({ journeyId, legs }: RideRequest): string {
  const legKeys = legs.map(
    (leg) => `${leg.routeId}:${leg.boardStopIndex}:${leg.alightStopIndex}`
  );
  return [journeyId, ...legKeys].join();
}

export function createRideStore(options: RideStoreOptions): RideStore {
  const { catalogStore, clockStore, deviceStore, settingsStore } = options;
  const { notifier, rideHistoryStore, speechSynthesizer } = options;
  const getNowMs = (): number => clockStore.getState().getNowMs();
  const getMessages = () => rideMessages[settingsStore.getState().language];
  const getSession = (): RideSession | undefined =>
    store.getState().ride?.session;
  let tickInterval: ReturnType<typeof setInterval> | undefined;
  let lastCorrectionAtMs = -Infinity;

  const persistence = createRidePersistence(options.openStoredValue, () =>
    options.noticeStore
      .getState()
      .showNotice({ tone: 'error', text: getMessages().notSaved })
  );
  const announcer = createAnnouncer(options, setSpeechResult);
  const locationController = createLocationController(options, {
    isRideRunning: () => getRunningSession() !== undefined,
    onErrorChange: (locationError) => store.setState({ locationError }),
    onFixes: (fixes) =>
      dispatchEvents(fixes.map((fix) => ({ type: 'fix', fix }))),
  });

  function getRunningSession(): RideSession | undefined {
    const session = getSession();
    return session && isRideActive(session) ? session : undefined;
  }

  function setSession(session: RideSession): void {
    const { catalog } = catalogStore.getState();
    const status = getRideStatus(session, { catalog, nowMs: getNowMs() });
    store.setState({ ride: { session, status } });
  }

  function setSpeechResult(result: Result<void, SpeechError>): void {
    store.setState({ speechError: result.isErr() ? result.error : null });
  }

  /** Applies `events` at once, then persists, then announces. */
  async function dispatchEvents(
    events: readonly RideEvent[],
    { isWriteUrgent = false } = {}
  ): Promise<void> {
    let session = getRunningSession();
    if (!session) return;
    const context = {
      catalog: catalogStore.getState().catalog,
      thresholds: settingsStore.getState().settings,
      nowMs: getNowMs(),
    };
    // Of the prompts in one batch of fixes, only the last is still true.
    let prompt: RidePrompt | null = null;
    const historyWrites: Promise<void>[] = [];
    for (const event of events) {
      const update = advanceRide(session, event, context);
      session = update.session;
      prompt = update.prompt ?? prompt;
      if (update.completedLeg) {
        const { leg, rideMinutes } = update.completedLeg;
        const { recordRideTime } = rideHistoryStore.getState();
        historyWrites.push(recordRideTime(leg, rideMinutes));
      }
    }
    setSession(session);

    if (prompt || isWriteUrgent) await persistence.writeSession(session);
    else await persistence.writeIfDue(session);
    await Promise.all([
      prompt && getSession()?.id === session.id && announcer.announce(prompt),
      announcer.prefetchNextLeg(session),
      ...historyWrites,
    ]);
    // Only now: without location updates the system suspends the app.
    if (!isRideActive(session)) await locationController.synchronizeUpdates();
  }

  async function checkVoice(): Promise<void> {
    const { speechLang } = settingsStore.getState().settings;
    setSpeechResult(await speechSynthesizer.checkVoice(speechLang));
  }

  async function beginRide(request: RideRequest): Promise<void> {
    const id = options.createId();
    const session = createRideSession({ ...request, id, nowMs: getNowMs() });
    setSession(session);
    await Promise.all([
      persistence.writeSession(session),
      notifier.dismissNotifications(),
      locationController.synchronizeUpdates(),
    ]);
    // Last, because Android starts no updates while this dialog is open.
    const { channelName } = getMessages();
    void checkVoice();
    store.setState({
      canNotify: await notifier.requestPermission(channelName),
    });
  }

  /** Catches up with the time and the phone's settings after an absence. */
  async function resumeRide(): Promise<void> {
    const session = getSession();
    if (session && getNowMs() - session.updatedAtMs > OUTCOME_RETENTION_MS) {
      await store.getState().dismissOutcome();
    }
    await dispatchEvents([{ type: 'tick' }]);
    await locationController.synchronizeUpdates();
    if (!getRunningSession()) return;
    void checkVoice();
    store.setState({ canNotify: await notifier.hasPermission() });
  }

  async function removeRide(): Promise<Result<void, StorageError>> {
    store.setState({ ride: null, pendingRequest: null });
    const [result] = await Promise.all([
      persistence.remove(),
      speechSynthesizer.stopSpeaking(),
      notifier.dismissNotifications(),
      locationController.synchronizeUpdates(),
    ]);
    return result;
  }

  function updateTickInterval(isRunning: boolean): void {
    if (!isRunning) {
      clearInterval(tickInterval);
      tickInterval = undefined;
      return;
    }
    tickInterval ??= setInterval(
      () => void dispatchEvents([{ type: 'tick' }]),
      TICK_INTERVAL_MS
    );
  }

  const store: RideStore = createStore<RideStoreState>()((set, get) => ({
    ride: null,
    pendingRequest: null,
    locationError: null,
    speechError: null,
    canNotify: true,

    requestRide: (request) => {
      const session = getRunningSession();
      if (session && getRequestKey(session) !== getRequestKey(request)) {
        set({ pendingRequest: request });
        return false;
      }
      if (!session) void beginRide(request);
      return true;
    },

    confirmRequest: () => {
      const { pendingRequest } = get();
      set({ pendingRequest: null });
      if (pendingRequest) void beginRide(pendingRequest);
    },

    cancelRequest: () => set({ pendingRequest: null }),

    correctProgress: async (event) => {
      const nowMs = getNowMs();
      if (Math.abs(nowMs - lastCorrectionAtMs) < DOUBLE_TAP_INTERVAL_MS) return;
      lastCorrectionAtMs = nowMs;
      await dispatchEvents([event], { isWriteUrgent: true });
    },

    stopRide: async () => {
      await Promise.all([
        dispatchEvents([{ type: 'stop' }]),
        speechSynthesizer.stopSpeaking(),
      ]);
    },

    dismissOutcome: async () => {
      if (get().ride && !getRunningSession()) await removeRide();
    },

    load: async () => {
      const session = await persistence.read();
      if (session) setSession(session);
    },

    start: () => {
      const synchronizeTickInterval = (): void =>
        updateTickInterval(getRunningSession() !== undefined);
      const stopFunctions = [
        store.subscribe(synchronizeTickInterval),
        locationController.start(),
        deviceStore.subscribe(({ isForeground }, previous) => {
          if (isForeground && !previous.isForeground) void resumeRide();
        }),
        settingsStore.subscribe(({ settings }, { settings: previous }) => {
          if (previous.voiceOn && !settings.voiceOn) {
            void speechSynthesizer.stopSpeaking();
          }
          if (settings.speechLang !== previous.speechLang) void checkVoice();
        }),
        () => updateTickInterval(false),
      ];
      synchronizeTickInterval();
      void resumeRide();
      return () => stopFunctions.forEach((stop) => stop());
    },

    clear: removeRide,
  }));

  return store;
}
