import type { ReactElement } from 'react';
import { useNow } from '../hooks/useApi';
import { useInstallation } from '../hooks/useInstallation';
import { startPractice } from '../services/offers/practice';
import { Action } from './common/Action';

const USUAL_SECONDS = 60;

export function PracticeOffer(): ReactElement {
  const now = useNow();
  const seconds = useInstallation()?.offer_seconds ?? USUAL_SECONDS;
  return (
    <Action
      mode="outlined"
      icon="bell-ring-outline"
      label="Try a practice offer"
      accessibilityHint="Shows the offer sheet with its sound. Your place in the queue stays the same"
      onPress={() => startPractice(now, seconds)}
    />
  );
}
