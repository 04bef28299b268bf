import type { ReactElement } from 'react';
import { useNow } from '../hooks/useApi';
import { useServerConfig } from '../hooks/useServerConfig';
import { startPractice } from '../services/offers/practice';
import { Button } from './common/Button';

const USUAL_SECONDS = 60;

export function PracticeOffer(): ReactElement {
  const now = useNow();
  const seconds = useServerConfig()?.offer_seconds ?? USUAL_SECONDS;
  return (
    <Button
      mode="outlined"
      icon="bell-ring-outline"
      label="Try a practice offer"
      accessibilityHint="Shows the offer sheet with its sound. Your place in the queue stays the same"
      onPress={() => startPractice(now, seconds)}
    />
  );
}
