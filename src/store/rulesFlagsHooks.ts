import { RULES_VERSION, type Scheme } from '../rules';
import { useRulesFlags } from './StoresContext';
import type { RulesFlagsState } from './types';

/** Versions are ISO dates, so they compare as strings. */
function selectLatestVersion({ remoteRulesVersion }: RulesFlagsState): string {
  return remoteRulesVersion !== null && remoteRulesVersion > RULES_VERSION
    ? remoteRulesVersion
    : RULES_VERSION;
}

export function isSchemeAvailable(scheme: Scheme, disabledSchemeIds: string[]): boolean {
  return scheme.enabled && !disabledSchemeIds.includes(scheme.id);
}

/** False for undefined, which is a saved estimate's scheme that has left the pack. */
export function useIsSchemeAvailable(scheme: Scheme | undefined): boolean {
  return useRulesFlags(
    (flags) => scheme !== undefined && isSchemeAvailable(scheme, flags.disabledSchemeIds),
  );
}

/** The newer of the bundled pack's version and the remote one. */
export function useLatestRulesVersion(): string {
  return useRulesFlags(selectLatestVersion);
}

/** True when `rulesVersion` is older than the bundled pack or the remote one. */
export function useHaveRulesChanged(rulesVersion: string): boolean {
  return useRulesFlags((flags) => rulesVersion < selectLatestVersion(flags));
}

/** True when the remote pack is newer than the bundled one. */
export function useIsUpdateAvailable(): boolean {
  return useHaveRulesChanged(RULES_VERSION);
}
