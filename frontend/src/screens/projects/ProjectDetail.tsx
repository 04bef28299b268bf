import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '../../components/common/Action';
import { BottomBar } from '../../components/common/BottomBar';
import { Bones } from '../../components/common/Bones';
import { Callout } from '../../components/common/Callout';
import { Empty } from '../../components/common/Empty';
import { Line } from '../../components/common/Line';
import { Loaded } from '../../components/common/Loaded';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { PlaceMap } from '../../components/map/PinMap';
import { usePalette } from '../../hooks/usePalette';
import { type KnownProject, useProject } from '../../hooks/useProject';
import type { ScreenProps } from '../../navigation/params';
import { openDirections } from '../../services/directions';
import { READING_WIDTH, SPACE } from '../../styles/theme';
import { ActionTiles } from './detail/ActionTiles';
import { EarningSum } from './detail/EarningSum';
import { Identity } from './detail/Identity';
import { PriceList } from './detail/PriceList';
import { Registration } from './detail/Registration';
import { ScoreFactors } from './detail/ScoreFactors';
import { CompareAction } from './parts/CompareTray';
import { LoadedAgo } from './parts/LoadedAgo';
import { SaveHeart } from './parts/SaveHeart';
import { useIsShortlisted } from './shortlist';

function Sections({ project, paused }: { project: KnownProject; paused: boolean }): ReactElement {
  return (
    <>
      {!project.verified && (
        <Callout
          tone="error"
          icon="alert-outline"
          text="This project is not verified now. You see it because one of your leads is for it, and it takes no new clients."
        />
      )}
      <Identity project={project} />
      <ActionTiles project={project} />
      {paused && !project.priced_at && (
        <Callout
          tone="neutral"
          icon="wifi-off"
          text="Floor plans, the score's factors and the register's entry will load when you are back online."
        />
      )}
      <PriceList project={project} />
      <EarningSum project={project} />
      <ScoreFactors project={project} />
      <Registration project={project} />
      <Panel title={project.locality} icon="map-marker-outline">
        <PlaceMap place={project} />
        <Action
          mode="outlined"
          icon="directions"
          label="Get directions"
          onPress={() => void openDirections(project)}
        />
      </Panel>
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
      headerRight: () => project?.verified && <SaveHeart project={project} color={onHeader} />,
    });
  }, [navigation, project, onHeader]);

  if (query.error?.status === 404)
    return (
      <Page>
        <Empty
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
        {project && <LoadedAgo query={query} />}
        <Loaded query={query} skeleton={<Bones count={2} photoHeight={200} />}>
          {(loaded) => <Sections key={loaded.id} project={loaded} paused={query.isPaused} />}
        </Loaded>
      </Page>

      {project?.verified && (
        <BottomBar>
          <Line wrap style={styles.actions}>
            {comparing && <CompareAction mode="outlined" />}
            <Action
              style={styles.register}
              label="Register a client"
              onPress={() => navigation.navigate('RegisterClient', { project_id: project.id })}
            />
          </Line>
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  register: { flexGrow: 1 },
  actions: { width: '100%', maxWidth: READING_WIDTH, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
