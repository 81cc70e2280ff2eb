import { useRef, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { Executor, Transaction } from '@/db/database';
import { playSuccessHaptic } from '@/hooks/playSuccessHaptic';

interface FormSaveOptions<Input, Warning> {
  write: (transaction: Transaction, input: Input) => Promise<unknown>;
  /** Resolves to what the owner must confirm before `input` is written, or to null. */
  findWarning?: (executor: Executor, input: Input) => Promise<Warning | null>;
  onSaved: (input: Input) => void;
}

export interface FormSave<Input, Warning> {
  /** Ignored while a save is running or has succeeded, so that a double tap saves once. */
  save: (input: Input) => Promise<void>;
  /** Accepts another save after a successful one, for a form that stays open. */
  reset: () => void;
  isSaving: boolean;
  /** The error of the last attempt, which changed nothing. */
  error: unknown;
  warning: Warning | null;
  confirmWarning: () => void;
  dismissWarning: () => void;
}

/** Saves a form's parsed values in one transaction. */
export function useFormSave<Input, Warning = never>({
  write,
  findWarning,
  onSaved,
}: FormSaveOptions<Input, Warning>): FormSave<Input, Warning> {
  const { database } = useAccount();
  // A ref, because a second tap can arrive before `isSaving` has rendered.
  const isLocked = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const [unconfirmed, setUnconfirmed] = useState<{ input: Input; warning: Warning } | null>(null);

  function setLocked(value: boolean): void {
    isLocked.current = value;
    setIsSaving(value);
  }

  async function attemptSave(input: Input, isConfirmed: boolean): Promise<void> {
    if (isLocked.current) return;
    setLocked(true);
    setError(null);
    setUnconfirmed(null);
    try {
      const warning =
        findWarning && !isConfirmed
          ? await database.read((executor) => findWarning(executor, input))
          : null;
      if (warning !== null) {
        setUnconfirmed({ input, warning });
        setLocked(false);
        return;
      }
      await database.write((transaction) => write(transaction, input));
    } catch (saveError) {
      setError(saveError);
      setLocked(false);
      return;
    }
    playSuccessHaptic();
    onSaved(input);
  }

  return {
    save: (input) => attemptSave(input, false),
    reset: () => setLocked(false),
    isSaving,
    error,
    warning: unconfirmed?.warning ?? null,
    confirmWarning: () => void (unconfirmed && attemptSave(unconfirmed.input, true)),
    dismissWarning: () => setUnconfirmed(null),
  };
}
