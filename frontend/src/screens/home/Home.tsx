import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Bones } from '../../components/common/Bones';
import { Line } from '../../components/common/Line';
import { Loaded } from '../../components/common/Loaded';
import { onDemand } from '../../components/common/onDemand';
import { Page } from '../../components/common/Page';
import { EarningsFigure } from '../../components/EarningsFigure';
import { PracticeOffer } from '../../components/PracticeOffer';
import { RankFigure } from '../../components/RankFigure';
import { TodayAgenda } from '../../components/TodayAgenda';
import { useInstallation } from '../../hooks/useInstallation';
import { useQueueStatus } from '../../hooks/useQueueStatus';
import { SPACE } from '../../styles/theme';
import { QueueCard } from './QueueCard';
import { Risks } from './Risks';

const DemoCard = onDemand(() => import('./demo/DemoCard'));

export function Home(): ReactElement {
  const queue = useQueueStatus();
  const demo = useInstallation()?.demo;
  const cache = useQueryClient();
  return (
    <Page onRefresh={() => cache.refetchQueries({ type: 'active' })}>
      <Loaded query={queue} skeleton={<Bones count={1} />}>
        {(status) => (
          <>
            <QueueCard status={status} />
            <Risks status={status} />
            {demo && <DemoCard status={status} />}
          </>
        )}
      </Loaded>
      <TodayAgenda />
      <Line wrap style={styles.figures}>
        <RankFigure />
        <EarningsFigure />
      </Line>
      <PracticeOffer />
    </Page>
  );
}

const styles = StyleSheet.create({ figures: { gap: SPACE.md } });
