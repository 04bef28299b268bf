import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Agenda } from '../../components/Agenda';
import { lazyComponent } from '../../components/common/lazyComponent';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { Row } from '../../components/common/Row';
import { Skeleton } from '../../components/common/Skeleton';
import { EarningsFigure } from '../../components/EarningsFigure';
import { PracticeOffer } from '../../components/PracticeOffer';
import { RankFigure } from '../../components/RankFigure';
import { useQueueStatus } from '../../hooks/useQueueStatus';
import { useServerConfig } from '../../hooks/useServerConfig';
import { SPACE } from '../../styles/theme';
import { QueueCard } from '../queue/QueueCard';
import { QueueLinks } from '../queue/QueueLinks';
import { QueueWarnings } from '../queue/QueueWarnings';

const DemoCard = lazyComponent(() => import('./demo/DemoCard'));

export function Home(): ReactElement {
  const queue = useQueueStatus();
  const demo = useServerConfig()?.demo;
  const cache = useQueryClient();
  return (
    <Page onRefresh={() => cache.refetchQueries({ type: 'active' })}>
      <QueryView query={queue} skeleton={<Skeleton count={1} />}>
        {(status) => (
          <>
            <QueueCard status={status} />
            <QueueWarnings status={status} />
            {demo && <DemoCard status={status} />}
            <QueueLinks status={status} />
          </>
        )}
      </QueryView>
      <Agenda />
      <Row wrap style={styles.figures}>
        <RankFigure />
        <EarningsFigure />
      </Row>
      <PracticeOffer />
    </Page>
  );
}

const styles = StyleSheet.create({ figures: { gap: SPACE.md } });
