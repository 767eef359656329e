import type { Category } from '../rules';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface RulesFlags {
  rulesVersion: string;
  disabledSchemeIds: string[];
}

export interface RulesFlagsSource {
  /** Rejects when the reply is slow, refused, too large or not a flags document. */
  fetchFlags(): Promise<RulesFlags>;
}

export interface AnalyticsEvent {
  name: 'estimate_run';
  schemeId: string;
  category: Category;
  stateCode: string | null;
}

export interface AnalyticsSink {
  track(event: AnalyticsEvent): void;
  /** Drops every event that has not been sent. */
  clearQueue(): void;
}

export interface TrackingPrompt {
  /** Resolves to true only when the user answers a system prompt with yes. */
  requestConsent(): Promise<boolean>;
}

export interface NetworkMonitor {
  isOffline(): Promise<boolean>;
  /** Calls `listener` when the connection changes. Returns the unsubscribe function. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
}

export interface LinkOpener {
  /** Opens an `https:` or `tel:` URL in another app. Rejects when it cannot. */
  openUrl(url: string): Promise<void>;
}

export interface ClipboardWriter {
  copyText(text: string): Promise<void>;
}

export interface TextSharer {
  /** Opens the share sheet. Resolves when the user dismisses it, too. */
  shareText(text: string): Promise<void>;
}

export interface Printer {
  /** Opens the system print dialog. Resolves when the user cancels it, too. */
  printHtml(html: string): Promise<void>;
}

export interface Speaker {
  /**
   * Replaces any current speech. Resolves to `ended` when speech ends or is stopped, and to
   * `noVoice` when no on-device voice of `languageCode` can speak. Never rejects.
   */
  speak(text: string, languageCode: string): Promise<'ended' | 'noVoice'>;
  stop(): void;
}

export interface Haptics {
  playLightImpact(): void;
}

export interface DeviceInfo {
  appVersion: string;
  /** The phone's language codes, most preferred first. */
  getLanguageCodes(): string[];
  createUuid(): string;
}

/** Every outside effect. An entry point builds these and hands them to `App`. */
export interface Services {
  storage: KeyValueStorage;
  /** Null when no address is configured. */
  rulesFlagsSource: RulesFlagsSource | null;
  /** Null when no address is configured. */
  analyticsSink: AnalyticsSink | null;
  trackingPrompt: TrackingPrompt;
  networkMonitor: NetworkMonitor;
  linkOpener: LinkOpener;
  clipboard: ClipboardWriter;
  textSharer: TextSharer;
  printer: Printer;
  speaker: Speaker;
  haptics: Haptics;
  device: DeviceInfo;
}
