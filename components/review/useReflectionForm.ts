import { zodResolver } from '@hookform/resolvers/zod';
import { debounce } from 'es-toolkit/function/debounce';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useEffectEvent, useRef } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { getReviewDraft } from '@/domain/reviews';
import { reflectionInputSchema, type ReviewDraft } from '@/domain/schemas';
import { useServices } from '@/providers/ServicesProvider';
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
  const { system } = useServices();
  // Every step change clears this, so no autosave can follow the saving of the review.
  const hasUnsavedText = useRef(false);
  const { control, getValues, subscribe, trigger } = useForm<ReflectionValues>({
    resolver: zodResolver(reflectionInputSchema),
    mode: 'onChange',
    defaultValues: pick(getReviewDraft(state.getState().document, weekIndex), [
      'wentWell',
      'toChange',
    ]),
  });

  async function saveDraft(changes = {}): Promise<boolean> {
    const values = getValues();
    const { ok } = await actions.updateReviewDraft({ weekIndex, ...values, ...changes });
    if (ok) hasUnsavedText.current = !isEqual(values, getValues());
    return ok;
  }

  async function saveUnsavedText(): Promise<boolean> {
    return hasUnsavedText.current ? saveDraft() : true;
  }

  const autosave = useEffectEvent(() => void saveUnsavedText());
  useEffect(() => {
    const scheduleAutosave = debounce(() => autosave(), AUTOSAVE_DELAY_MS);
    const unsubscribeFromForm = subscribe({
      formState: { values: true },
      callback: () => {
        hasUnsavedText.current = true;
        scheduleAutosave();
      },
    });
    const unsubscribeFromForeground = system.subscribeToForeground((isForeground) => {
      if (!isForeground) autosave();
    });
    return () => {
      unsubscribeFromForm();
      unsubscribeFromForeground();
      scheduleAutosave.cancel();
      autosave();
    };
  }, [subscribe, system]);

  return { control, validateReflections: () => trigger(), saveDraft, saveUnsavedText };
}
