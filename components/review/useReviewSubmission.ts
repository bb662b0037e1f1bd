import { useEffect, useState } from 'react';

import { useExportOffer } from '@/components/backup/useExportOffer';
import { openWeekPlan } from '@/components/layout/navigation';
import { getPlanningWeek } from '@/domain/reviewSchedule';
import type { AppDocument } from '@/domain/schemas';
import { useActions, useDocument, useToday } from '@/hooks/useAppState';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface ReviewSubmission {
  /** The document to display. Saving removes the draft while the screen is still sliding out. */
  document: AppDocument;
  /** False just after mounting, so that a double tap on Continue cannot close the week. */
  canSubmit: boolean;
  submitReview: () => Promise<void>;
}

export function useReviewSubmission(weekIndex: number): ReviewSubmission {
  const { saveReview } = useActions();
  const offerExport = useExportOffer();
  const today = useToday();
  const document = useDocument();
  const [submittedDocument, setSubmittedDocument] = useState<AppDocument>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  async function submitReview(): Promise<void> {
    setSubmittedDocument(document);
    const result = await saveReview(weekIndex);
    if (!result.ok) {
      setSubmittedDocument(undefined);
      return;
    }
    openWeekPlan(getPlanningWeek(result.next, weekIndex, today));
    offerExport();
  }

  return {
    document: submittedDocument ?? document,
    canSubmit: isReady && !submittedDocument,
    submitReview,
  };
}
