import { toBuyerCard } from '@rel/domain/rules/buyerCard';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { EmptyView } from '../../components/common/EmptyView';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { Row } from '../../components/common/Row';
import { Skeleton } from '../../components/common/Skeleton';
import { PlaceMap } from '../../components/map/PinMap';
import { usePalette } from '../../hooks/usePalette';
import { type CachedProject, useProject } from '../../hooks/useProject';
import type { ScreenProps } from '../../navigation/params';
import { openDirections } from '../../services/directions';
import { useEarningsHidden } from '../../stores/buyerMode';
import { useIsShortlisted } from '../../stores/shortlist';
import { READING_WIDTH, SPACE } from '../../styles/theme';
import { CostSheetForm } from './buyer/CostSheetForm';
import { SendSheet } from './buyer/SendSheet';
import { useCostDraft } from './buyer/useCostDraft';
import { ActionTiles, type BuyerAction } from './detail/ActionTiles';
import { EarningCalculator } from './detail/EarningCalculator';
import { PriceList } from './detail/PriceList';
import { ProjectHeader } from './detail/ProjectHeader';
import { Registration } from './detail/Registration';
import { ScoreFactors } from './detail/ScoreFactors';
import { ShareSheet } from './detail/ShareSheet';
import { BuyerModeSwitch } from './parts/BuyerModeSwitch';
import { CompareButton } from './parts/CompareTray';
import { LastUpdated } from './parts/LastUpdated';
import { SaveButton } from './parts/SaveButton';

function Sections({ project, paused }: { project: CachedProject; paused: boolean }): ReactElement {
  const earningsHidden = useEarningsHidden();
  // Held here, so that closing a sheet loses nothing that was typed.
  const draft = useCostDraft(project);
  const costSheet = draft?.valid ? draft.sheet : null;
  const [sheet, setSheet] = useState<BuyerAction | 'share costs'>();
  const close = (): void => setSheet(undefined);

  function openCostSheet(label: string): void {
    draft?.chooseUnit(label);
    setSheet('cost');
  }

  return (
    <>
      {!project.verified && (
        <Callout
          tone="error"
          icon="alert-outline"
          text="This project is not verified now, and takes no new clients."
        />
      )}
      <ProjectHeader project={project} />
      <ActionTiles project={project} onOpen={setSheet} />
      {paused && !project.floor_plans && (
        <Callout
          tone="neutral"
          icon="wifi-off"
          text="Floor plans, the score's factors and the register's entry will load when you are back online."
        />
      )}
      <PriceList project={project} onCostSheet={openCostSheet} />
      {!earningsHidden && <EarningCalculator project={project} />}
      <ScoreFactors project={project} />
      <Registration project={project} />
      <Card title={project.locality} icon="map-marker-outline">
        <PlaceMap place={project} />
        <Button
          mode="outlined"
          icon="directions"
          label="Get directions"
          onPress={() => void openDirections(project)}
        />
      </Card>
      {sheet === 'cost' && (
        <CostSheetForm
          draft={draft}
          onShare={() => setSheet('share costs')}
          onSend={project.verified ? () => setSheet('send') : undefined}
          onClose={close}
        />
      )}
      {sheet === 'send' && (
        <SendSheet
          project={project}
          costSheet={costSheet}
          onShare={() => setSheet('share costs')}
          onClose={close}
        />
      )}
      {sheet === 'share' && <ShareSheet card={toBuyerCard(project, null)} onClose={close} />}
      {sheet === 'share costs' && <ShareSheet card={toBuyerCard(project, costSheet)} onClose={close} />}
    </>
  );
}

export default function ProjectDetail({
  route: { params },
  navigation,
}: ScreenProps<'ProjectDetail'>): ReactElement {
  const { onHeader } = usePalette();
  const query = useProject(params.id);
  const comparing = useIsShortlisted(params.id);
  const refused = query.error?.retryable === false;
  const project = refused ? undefined : query.data;

  useLayoutEffect(() => {
    navigation.setOptions({
      ...(project && { title: project.name }),
      headerRight: () => (
        <Row style={styles.header}>
          <BuyerModeSwitch />
          {project?.verified && <SaveButton project={project} color={onHeader} />}
        </Row>
      ),
    });
  }, [navigation, project, onHeader]);

  if (query.error?.status === 404)
    return (
      <Page>
        <EmptyView
          icon="office-building-remove-outline"
          title="This project isn't listed"
          hint="Its verification may have been taken back."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Page>
    );
  return (
    <>
      <Page onRefresh={query.refetch}>
        {project && <LastUpdated query={query} />}
        <QueryView query={query} skeleton={<Skeleton count={2} photoHeight={200} />}>
          {(loaded) => <Sections key={loaded.id} project={loaded} paused={query.isPaused} />}
        </QueryView>
      </Page>

      {project?.verified && (
        <BottomBar>
          <Row wrap style={styles.actions}>
            {comparing && <CompareButton mode="outlined" />}
            <Button
              style={styles.register}
              label="Register a client"
              onPress={() => navigation.navigate('RegisterClient', { project_id: project.id })}
            />
          </Row>
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0 },
  register: { flexGrow: 1 },
  actions: { width: '100%', maxWidth: READING_WIDTH, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
