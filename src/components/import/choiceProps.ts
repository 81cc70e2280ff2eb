import type { ImportChoices, ImportPlan } from '@/services/import/plan/planTypes';

/** The props of each part of the preview that lets the user change the plan. */
export interface ChoiceProps {
  /** Lags behind `choices` while the next plan is being built. */
  plan: ImportPlan;
  choices: ImportChoices;
  onChange: (changes: ImportChoices) => void;
}
