import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { debounce } from 'es-toolkit/function/debounce';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { getReviewDraft } from '@/domain/reviews';
import { reflectionInputSchema, type ReviewDraft } from '@/domain/schemas';
import { useBackgroundListener } from '@/hooks/useBackgroundListener';
import { useUnsavedInput } from '@/hooks/useUnsavedInput';
import { useAppStore } from '@/providers/StoreProvider';

const AUTOSAVE_DELAY_MS = 800;

export type ReflectionValues = Pick<ReviewDraft, 'wentWell' | 'toChange'>;

interface ReflectionForm {
  control: Control<ReflectionValues>;
  /** Shows the field errors, and resolves whether there are none. */
  validateReflections: () => Promise<boolean>;
  /** Writes the reflections and `changes` to the draft. Resolves false when the write fails. */
  saveDraft: (changes: Partial<Pick<ReviewDraft, 'stepIndex'>>) => Promise<boolean>;
  /** Like `saveDraft`, but writes nothing when the draft already holds the typed text. */
  saveUnsavedText: () => Promise<boolean>;
}

/**
 * Holds the reflections of one week, and saves them to its draft after a pause in typing, when the
 * app leaves the foreground and on unmount. `weekIndex` must not change while mounted.
 */
export function useReflectionForm(weekIndex: number): ReflectionForm {
  const { state, actions } = useAppStore();
  // Every step change clears this, so no autosave can follow the saving of the review.
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const { control, getValues, subscribe, trigger } = useForm<ReflectionValues>({
    resolver: standardSchemaResolver(reflectionInputSchema),
    mode: 'onChange',
    defaultValues: pick(getReviewDraft(state.getState().document, weekIndex), [
      'wentWell',
      'toChange',
    ]),
  });

  async function saveDraft(changes = {}): Promise<boolean> {
    const values = getValues();
    const { ok } = await actions.updateReviewDraft({ weekIndex, ...values, ...changes });
    if (ok) setHasUnsavedText(!isEqual(values, getValues()));
    return ok;
  }

  async function saveUnsavedText(): Promise<boolean> {
    return hasUnsavedText ? saveDraft() : true;
  }

  useUnsavedInput(hasUnsavedText);
  useBackgroundListener(() => void saveUnsavedText());

  const autosave = useEffectEvent(() => void saveUnsavedText());
  useEffect(() => {
    const scheduleAutosave = debounce(() => autosave(), AUTOSAVE_DELAY_MS);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        setHasUnsavedText(true);
        scheduleAutosave();
      },
    });
    return () => {
      unsubscribe();
      scheduleAutosave.cancel();
      autosave();
    };
  }, [subscribe]);

  return { control, validateReflections: () => trigger(), saveDraft, saveUnsavedText };
}
