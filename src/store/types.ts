import type { StoreApi } from 'zustand/vanilla';

import type { Estimate, EstimateResult, Inputs, LandUnit } from '../engine';

export interface Preferences {
  stateCode: string | null;
  disclaimerAcceptedAt: string | null;
  analyticsConsent: boolean;
  installId: string | null;
  /** Null follows the phone's language. */
  language: string | null;
  landUnit: LandUnit;
}

export interface PreferencesState extends Preferences {
  /** `unreadable`: the read was rejected, so the app offers a retry or runs on defaults. */
  status: 'loading' | 'ready' | 'unreadable';
  /** The latest write failed, so the current values last only until the app closes. */
  hasWriteFailed: boolean;
  /** Reads storage. Call it again to retry after `unreadable`. */
  hydrate(): Promise<void>;
  /** Leaves `unreadable` for `ready` on defaults, and leaves the stored bytes in place. */
  continueWithDefaults(): void;
  /** A change made before hydration is applied after it. */
  updatePreferences(changes: Partial<Preferences>): void;
}

/** One of the answers that an estimate rests on, as finished text. */
export interface AnswerText {
  label: string;
  value: string;
}

/** An estimate with all that is needed to show it without the rules pack. */
export interface EstimateSnapshot {
  schemeId: string;
  schemeName: string;
  stateCode: string | null;
  inputs: Inputs;
  answers: AnswerText[];
  /** The finished text, in the language that was active. */
  result: EstimateResult;
  /** The same estimate as message keys and values. */
  estimate: Estimate;
  /** Checksum of the English templates of `estimate`. It detects removed or reworded keys. */
  templateChecksum: number;
  rulesVersion: string;
}

export interface SavedEstimate extends EstimateSnapshot {
  id: string;
  label: string | null;
  createdAt: string;
  /** When the figures were calculated. Relabelling does not change it. */
  updatedAt: string;
}

export type WriteOutcome = 'written' | 'limitReached' | 'writeFailed';

/** Every action resolves after its write has finished, and none rejects. */
export interface SavedEstimatesState {
  /** `partial`: the newest records are in `estimates` and older ones are still loading. */
  status: 'loading' | 'partial' | 'ready' | 'unreadable';
  /** Newest first. An unchanged record keeps its object identity. */
  estimates: SavedEstimate[];
  /** Records that stay in storage but could not be read. */
  unreadableCount: number;
  /** Deleted estimates that `undoDeletes` would restore. */
  undoableCount: number;
  /** Resolves once every record is loaded. Call it again to retry what could not be read. */
  hydrate(): Promise<void>;
  /** Saves all of `snapshots` under one label, or none of them. */
  saveEstimates(snapshots: EstimateSnapshot[], label: string | null): Promise<WriteOutcome>;
  /** Replaces a record's content, and keeps its id, label and `createdAt`. */
  replaceEstimate(id: string, snapshot: EstimateSnapshot): Promise<WriteOutcome>;
  /** Leaves the checklists alone. Call `movePerson` to carry a person's ticks to `label`. */
  relabelEstimates(ids: string[], label: string | null): Promise<WriteOutcome>;
  /** Deletes a record. It can be restored until `UNDO_WINDOW_MS` after the latest delete. */
  deleteEstimate(id: string): Promise<WriteOutcome>;
  /** After `writeFailed`, the same estimates stay undoable for another `UNDO_WINDOW_MS`. */
  undoDeletes(): Promise<WriteOutcome>;
  /** Also removes the unreadable records and every checklist. */
  deleteAllEstimates(): Promise<WriteOutcome>;
}

export interface RulesFlagsState {
  /** The `rulesVersion` of the latest flags document, or null without one. */
  remoteRulesVersion: string | null;
  disabledSchemeIds: string[];
  /** Loads the cached flags, then fetches new ones. Never rejects. */
  refreshFlags(): Promise<void>;
}

/** Every action resolves after its write has finished, and none rejects. */
export interface ChecklistsState {
  /** Ticked document ids by `getPersonKey(label)`. It has no prototype, so any key is safe. */
  tickedIdsByPerson: Record<string, string[]>;
  hydrate(): Promise<void>;
  setTicked(personKey: string, documentId: string, isTicked: boolean): Promise<WriteOutcome>;
  /** Merges the ticks of `fromKey` into those of `toKey`, and removes `fromKey`. */
  movePerson(fromKey: string, toKey: string): Promise<WriteOutcome>;
  /** Removes the checklist of each person for whom `shouldRemove` returns true. */
  removePeople(shouldRemove: (personKey: string) => boolean): Promise<WriteOutcome>;
}

export interface Stores {
  preferences: StoreApi<PreferencesState>;
  savedEstimates: StoreApi<SavedEstimatesState>;
  rulesFlags: StoreApi<RulesFlagsState>;
  checklists: StoreApi<ChecklistsState>;
}
