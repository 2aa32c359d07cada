import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { Review } from './useReview';

const NAVIGATION_HINTS = [
  { key: 'J', label: 'Next' },
  { key: 'K', label: 'Previous' },
];
const DECISION_HINTS = [
  { key: 'A', label: 'Approve' },
  { key: 'R', label: 'Reject' },
];

export function listShortcutHints({ index, canDecide }: Review) {
  return [...(index >= 0 ? NAVIGATION_HINTS : []), ...(canDecide ? DECISION_HINTS : [])];
}

function getShortcutAction(review: Review, event: KeyboardEvent): (() => unknown) | undefined {
  // Holding a key down must not decide one item after another.
  const canDecide = review.canDecide && !event.repeat;
  switch (event.key.toLowerCase()) {
    case 'j':
    case 'arrowdown':
      return review.showNext;
    case 'k':
    case 'arrowup':
      return review.showPrevious;
    case 'a':
      return canDecide ? review.approveSubmission : undefined;
    case 'r':
      return canDecide ? review.rejectSheet.open : undefined;
    default:
      return undefined;
  }
}

/** Binds the review keys in the browser, while the screen is in front and no dialog covers it. */
export function useReviewShortcuts(review: Review): void {
  const isFocused = useIsFocused();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey || document.querySelector('[aria-modal="true"]')) return;
    const runAction = getShortcutAction(review, event);
    if (!runAction) return;
    event.preventDefault();
    runAction();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return undefined;
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [isFocused]);
}
