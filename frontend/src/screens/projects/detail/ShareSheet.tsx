import type { ReactElement } from 'react';
import { Share, StyleSheet } from 'react-native';
import { Action } from '../../../components/common/Action';
import { Callout } from '../../../components/common/Callout';
import { Panel } from '../../../components/common/Panel';
import { Words } from '../../../components/common/Words';
import type { KnownProject } from '../../../hooks/useProject';
import { say } from '../../../stores/snacks';
import { Sheet } from '../parts/Sheet';
import { buyerSummary } from '../wording';
import { copy } from './copy';

/** Shows the very words that the buyer will get, before they are sent. */
export function ShareSheet({ project, onClose }: { project: KnownProject; onClose(): void }): ReactElement {
  const message = buyerSummary(project);

  function send(): void {
    Share.share({ title: project.name, message }).then(onClose, ({ name }: Error) => {
      // A browser reports a share that was called off as an error.
      if (name !== 'AbortError') say("Sharing isn't available here. Copy the text instead");
    });
  }

  return (
    <Sheet
      title="Share with a buyer"
      onClose={onClose}
      footer={
        <>
          <Action
            mode="outlined"
            icon="content-copy"
            label="Copy"
            onPress={() => void copy(message, 'Summary').then(onClose)}
          />
          <Action icon="share-variant" label="Send" onPress={send} style={styles.send} />
        </>
      }
    >
      <Callout tone="success" icon="eye-off-outline" text="Your commission and earning are left out." />
      <Panel>
        <Words selectable>{message}</Words>
      </Panel>
    </Sheet>
  );
}

const styles = StyleSheet.create({ send: { flex: 1 } });
