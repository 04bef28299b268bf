import { formatIstDate } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Callout } from '../../../components/common/Callout';
import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import type { CachedProject } from '../../../hooks/useProject';
import { RADIUS, SPACE } from '../../../styles/theme';
import { IconTouchable } from '../parts/Touchable';
import { copy } from './copy';

/** Where the number may break onto a second line. */
const BEFORE_LAST_GROUPS = /(?=PR\/)/;

function RegisterEntry({ project: { register, verified } }: { project: CachedProject }): ReactElement | null {
  if (register === undefined) return null;
  if (!register)
    return verified ? <DetailRow label="Checked">By our staff, with the regulator</DetailRow> : null;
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
      <DetailRow label="Name in the register">{entry.name}</DetailRow>
      <DetailRow label="Promoter">{entry.promoter}</DetailRow>
      <DetailRow label="Status">
        <Text variant="titleSmall" tone={entry.approved ? 'success' : 'error'}>
          {entry.status}
        </Text>
      </DetailRow>
      <DetailRow label="Register as of">{dated}</DetailRow>
    </>
  );
}

export function Registration({ project }: { project: CachedProject }): ReactElement {
  const { variant, primaryText } = usePalette();
  const { regulator_id, verified, verified_at, possession, rera_valid_until, completed } = project;
  return (
    <Card title="RERA registration" icon="shield-check-outline">
      <Row style={[styles.number, { backgroundColor: variant }]}>
        <Row wrap style={styles.digits}>
          {regulator_id.split(BEFORE_LAST_GROUPS).map((part) => (
            <Text key={part} variant="titleSmall">
              {part}
            </Text>
          ))}
        </Row>
        <IconTouchable
          icon="content-copy"
          label="Copy the RERA number"
          color={primaryText}
          onPress={() => void copy(regulator_id, 'RERA number')}
        />
      </Row>
      {verified && verified_at ? (
        <DetailRow label="Verified on">{formatIstDate(verified_at)}</DetailRow>
      ) : null}
      <DetailRow label="Registration valid until">
        {rera_valid_until ? formatIstDate(rera_valid_until) : 'No date recorded'}
      </DetailRow>
      {completed && <DetailRow label="Construction">Completed</DetailRow>}
      <RegisterEntry project={project} />
      <DetailRow label="Possession date">{formatIstDate(possession)}</DetailRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { borderRadius: RADIUS.field, paddingLeft: 12, gap: 0 },
  digits: { flex: 1, gap: 0, paddingVertical: SPACE.sm },
});
