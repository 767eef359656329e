import { randomUUID } from 'node:crypto';

import { RULES_VERSION } from '../../src/rules';
import type { RulesFlags, Services } from '../../src/services/types';
import { createMemoryStorage } from './memoryStorage';
import { createRecordingAnalyticsSink } from './recordingAnalyticsSink';

export { createMemoryStorage, createRecordingAnalyticsSink };

/** Replies with `flags`, or rejects while `flags` is null. */
export function createFakeRulesFlagsSource(flags: RulesFlags | null) {
  const source = {
    flags,
    requestCount: 0,
    async fetchFlags(): Promise<RulesFlags> {
      source.requestCount += 1;
      if (!source.flags) throw new Error('Flags request failed');
      return source.flags;
    },
  };
  return source;
}

function createFakeTrackingPrompt() {
  const prompt = {
    isGranted: false,
    requestCount: 0,
    async requestConsent(): Promise<boolean> {
      prompt.requestCount += 1;
      return prompt.isGranted;
    },
  };
  return prompt;
}

function createFakeNetworkMonitor() {
  const listeners = new Set<(isOffline: boolean) => void>();
  let isOffline = false;
  return {
    isOffline: async () => isOffline,
    subscribe(listener: (isOffline: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOffline(value: boolean) {
      isOffline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** Speech lasts until `stop` or `finishSpeaking`. */
function createFakeSpeaker() {
  const spokenTexts: { text: string; languageCode: string }[] = [];
  let resolveSpeech: ((outcome: 'ended') => void) | null = null;
  const speaker = {
    spokenTexts,
    hasVoice: true,
    isSpeaking: false,
    async speak(text: string, languageCode: string): Promise<'ended' | 'noVoice'> {
      finishSpeaking();
      if (!speaker.hasVoice) return 'noVoice';
      spokenTexts.push({ text, languageCode });
      speaker.isSpeaking = true;
      return new Promise((resolve) => (resolveSpeech = resolve));
    },
    stop: finishSpeaking,
    finishSpeaking,
  };

  function finishSpeaking(): void {
    speaker.isSpeaking = false;
    resolveSpeech?.('ended');
  }

  return speaker;
}

function createDefaultFakes() {
  const openedUrls: string[] = [];
  const copiedTexts: string[] = [];
  const sharedTexts: string[] = [];
  const printedHtml: string[] = [];
  const haptics = { impactCount: 0, playLightImpact: (): void => void (haptics.impactCount += 1) };
  return {
    storage: createMemoryStorage(),
    rulesFlagsSource: createFakeRulesFlagsSource({
      rulesVersion: RULES_VERSION,
      disabledSchemeIds: [],
    }),
    analyticsSink: createRecordingAnalyticsSink(),
    trackingPrompt: createFakeTrackingPrompt(),
    networkMonitor: createFakeNetworkMonitor(),
    linkOpener: { openedUrls, openUrl: async (url: string) => void openedUrls.push(url) },
    clipboard: { copiedTexts, copyText: async (text: string) => void copiedTexts.push(text) },
    textSharer: { sharedTexts, shareText: async (text: string) => void sharedTexts.push(text) },
    printer: { printedHtml, printHtml: async (html: string) => void printedHtml.push(html) },
    speaker: createFakeSpeaker(),
    haptics,
    device: {
      appVersion: '1.0.0',
      getLanguageCodes: () => ['en'],
      createUuid: (): string => randomUUID(),
    },
  };
}

type FakeServices = ReturnType<typeof createDefaultFakes>;

/** Each fake records its calls, as in `services.textSharer.sharedTexts`. */
export function createFakeServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
): Omit<FakeServices, keyof Overrides> & Overrides {
  return Object.assign(createDefaultFakes(), overrides);
}
