import type { Course } from '@rel/domain/api/training';
import { TOPIC_NAMES } from '@rel/domain/rules/training';
import type { ReactElement } from 'react';
import { Pill } from '../../components/common/Pill';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';

export function Progress({ course: { topic, watched, progress } }: { course: Course }): ReactElement {
  return (
    <Row spread wrap>
      <Text tone="neutral">{TOPIC_NAMES[topic]}</Text>
      {progress ? (
        <Pill
          label={`${progress.passed ? 'Passed' : 'Not passed yet'} · ${progress.percent} %`}
          tone={progress.passed ? 'success' : 'warning'}
        />
      ) : (
        <Pill label={watched ? 'Video watched' : 'Not started'} tone={watched ? 'primary' : 'neutral'} />
      )}
    </Row>
  );
}
