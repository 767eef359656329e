import { createDeviceServices } from './deviceServices';
import { createHttpAnalyticsSink } from './httpAnalyticsSink';
import { createHttpRulesFlagsSource } from './httpRulesFlagsSource';
import { trackingPrompt } from './trackingPrompt';
import type { Services } from './types';

/** A service whose address is unset or not HTTPS is null, and makes no request. */
export function createProductionServices(): Services {
  // Expo inlines these at build time, and only when they are written in dot notation.
  const flagsUrl = process.env.EXPO_PUBLIC_RULES_FLAGS_URL;
  const analyticsUrl = process.env.EXPO_PUBLIC_ANALYTICS_URL;
  return {
    ...createDeviceServices(),
    trackingPrompt,
    rulesFlagsSource: isHttpsUrl(flagsUrl) ? createHttpRulesFlagsSource(flagsUrl) : null,
    analyticsSink: isHttpsUrl(analyticsUrl) ? createHttpAnalyticsSink(analyticsUrl) : null,
  };
}

function isHttpsUrl(url: string | undefined): url is string {
  return url !== undefined && url.startsWith('https://');
}
