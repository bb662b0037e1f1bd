import { useState } from 'react';

import { useExportOffer } from '@/components/backup/useExportOffer';
import { openWeekPlan } from '@/components/layout/navigation';
import { getPlanningWeek } from '@/domain/reviewSchedule';
import type { AppDocument } from '@/domain/schemas';
import { useActions, useDocument, useToday } from '@/hooks/useAppState';

interface ReviewSubmission {
  /** The document to display. Saving removes the draft while the screen is still sliding out. */
  document: AppDocument;
  submitReview: () => Promise<void>;
}

export function useReviewSubmission(weekIndex: number): ReviewSubmission {
  const { saveReview, hideToast } = useActions();
  const offerExport = useExportOffer();
  const today = useToday();
  const document = useDocument();
  const [submittedDocument, setSubmittedDocument] = useState<AppDocument>();

  async function submitReview(): Promise<void> {
    if (submittedDocument) return;
    setSubmittedDocument(document);
    const result = await saveReview(weekIndex);
    if (!result.ok) {
      setSubmittedDocument(undefined);
      return;
    }
    // A pending Undo refers to the draft, which saving has removed.
    hideToast();
    openWeekPlan(getPlanningWeek(result.next, weekIndex, today));
    offerExport();
  }

  return { document: submittedDocument ?? document, submitReview };
}
