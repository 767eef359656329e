import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Inputs } from '../engine';
import type { Category } from '../rules';

/** The answers and State of one estimate. The State may differ from the user's own. */
export interface EstimateAnswers {
  inputs: Inputs;
  stateCode: string | null;
}

export type StackParamList = {
  Welcome: undefined;
  ChooseState: undefined;
  Home: undefined;
  Category: { category: Category };
  SchemeDetail: { schemeId: string };
  HowToApply: { schemeId: string };
  Sources: { schemeId: string };
  Calculator: {
    schemeId: string;
    prefill?: EstimateAnswers;
    /** The input to scroll to. */
    revealedInputKey?: string;
    /** The saved estimate that is being recalculated. */
    previousEstimateId?: string;
  };
  Result: EstimateAnswers & {
    schemeId: string;
    previousEstimateId?: string;
    /** The answers belong to the finder, so edits go to its form. */
    isFromFinder?: boolean;
  };
  Finder: undefined;
  FinderTopic: { topicId: string };
  FinderMatches: undefined;
  FinderFollowUp: { schemeId: string; pendingKeys: string[] };
  SavedEstimates: undefined;
  SavedEstimate: { estimateId: string };
  Person: { personKey: string };
  Settings: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
