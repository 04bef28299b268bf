import { formatIstDate } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Callout } from '../../../components/common/Callout';
import { Fact } from '../../../components/common/Fact';
import { Line } from '../../../components/common/Line';
import { Panel } from '../../../components/common/Panel';
import { Words } from '../../../components/common/Words';
import { usePalette } from '../../../hooks/usePalette';
import type { KnownProject } from '../../../hooks/useProject';
import { RADIUS, SPACE } from '../../../styles/theme';
import { IconTap } from '../parts/Tap';
import { copy } from './copy';

/** Where the number may break onto a second line. */
const BEFORE_LAST_GROUPS = /(?=PR\/)/;

function RegisterSays({ project: { register, verified } }: { project: KnownProject }): ReactElement | null {
  if (register === undefined) return null;
  if (!register) return verified ? <Fact label="Checked">By our staff, with the regulator</Fact> : null;
  const [{ entry }, dated] = [register, formatIstDate(register.imported_at)];
  if (!entry)
    return (
      <Callout
        tone="warning"
        icon="alert-outline"
        text={`Our copy of the regulator's register, from ${dated}, does not list this number. Check it with Karnataka RERA before a buyer pays.`}
      />
    );
  return (
    <>
      <Fact label="Name in the register">{entry.name}</Fact>
      <Fact label="Promoter">{entry.promoter}</Fact>
      <Fact label="Status">
        <Words variant="titleSmall" tone={entry.approved ? 'success' : 'error'}>
          {entry.status}
        </Words>
      </Fact>
      <Fact label="Register as of">{dated}</Fact>
    </>
  );
}

export function Registration({ project }: { project: KnownProject }): ReactElement {
  const { variant, primaryText } = usePalette();
  const { regulator_id, verified, verified_at, possession } = project;
  return (
    <Panel title="RERA registration" icon="shield-check-outline">
      <Line style={[styles.number, { backgroundColor: variant }]}>
        <Line wrap style={styles.digits}>
          {regulator_id.split(BEFORE_LAST_GROUPS).map((part) => (
            <Words key={part} variant="titleSmall">
              {part}
            </Words>
          ))}
        </Line>
        <IconTap
          icon="content-copy"
          label="Copy the RERA number"
          color={primaryText}
          onPress={() => void copy(regulator_id, 'RERA number')}
        />
      </Line>
      {verified && verified_at ? <Fact label="Verified on">{formatIstDate(verified_at)}</Fact> : null}
      <RegisterSays project={project} />
      <Fact label="Possession date">{formatIstDate(possession)}</Fact>
    </Panel>
  );
}

const styles = StyleSheet.create({
  number: { borderRadius: RADIUS.field, paddingLeft: 12, gap: 0 },
  digits: { flex: 1, gap: 0, paddingVertical: SPACE.sm },
});
