import type { Course } from '@rel/domain/api/training';
import { TOPIC_NAMES } from '@rel/domain/rules/training';
import type { ReactElement } from 'react';
import { Line } from '../../components/common/Line';
import { Pill } from '../../components/common/Pill';
import { Words } from '../../components/common/Words';

export function Progress({ course: { topic, progress } }: { course: Course }): ReactElement {
  return (
    <Line spread wrap>
      <Words tone="neutral">{TOPIC_NAMES[topic]}</Words>
      {progress ? (
        <Pill
          label={`${progress.passed ? 'Passed' : 'Not passed yet'} · ${progress.percent} %`}
          tone={progress.passed ? 'success' : 'warning'}
        />
      ) : (
        <Pill label="Not started" tone="neutral" />
      )}
    </Line>
  );
}
