import type { Course } from '@rel/domain/api/training';
import { PASS_MARK, scoreQuiz, VIDEO_ENDED } from '@rel/domain/rules/training';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Callout, ErrorCard } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { RadioChips } from '../../components/common/Chip';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { Text } from '../../components/common/Text';
import { WebFrame } from '../../components/common/WebFrame';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/params';
import { RADIUS } from '../../styles/theme';
import { toServerUrl } from '../../utils/toServerUrl';
import { Progress } from './Progress';

function Quiz({
  course: { id, version, quiz },
  changed,
}: {
  course: Course;
  changed: boolean;
}): ReactElement {
  const [chosen, setChosen] = useState<(number | undefined)[]>(quiz.map(() => undefined));
  const post = useApiMutation('POST /training/{id}/progress');
  const percent = scoreQuiz(quiz, chosen);
  const passed = percent >= PASS_MARK;

  function choose(question: number, option: number): void {
    post.reset();
    setChosen(chosen.map((earlier, index) => (index === question ? option : earlier)));
  }

  return (
    <Card title="Quiz" icon="help-circle-outline">
      {changed && !post.isSuccess && (
        <Callout
          tone="warning"
          icon="information-outline"
          text="Operations has just changed this quiz. Answer it again."
        />
      )}
      {quiz.map(({ q, options }, question) => (
        <View key={question}>
          <Text variant="titleSmall">{`${question + 1}. ${q}`}</Text>
          <RadioChips
            label={q}
            options={[...options.keys()]}
            getLabel={(option) => options[option] ?? ''}
            value={chosen[question]}
            onChange={(option) => choose(question, option)}
          />
        </View>
      ))}
      {post.isSuccess && (
        <Callout
          tone={passed ? 'success' : 'warning'}
          icon={passed ? 'check-circle-outline' : 'refresh'}
          text={`You scored ${percent} %. ${passed ? 'Passed.' : `The pass mark is ${PASS_MARK} %. Change your answers and try again; your best score stands.`}`}
        />
      )}
      <ErrorCard failure={post.error} />
      <Button
        label="Submit answers"
        needsNetwork
        disabled={chosen.includes(undefined)}
        busy={post.isPending}
        onPress={() => post.mutate({ params: { id }, body: { percent, version } })}
      />
    </Card>
  );
}

function Module({ course }: { course: Course }): ReactElement {
  const quiz = JSON.stringify(course.quiz);
  const [quizAtFirst] = useState(quiz);
  const watch = useApiMutation('PUT /training/{id}/watched');
  const markWatched = (): void => watch.mutate({ params: { id: course.id } });
  return (
    <>
      <Card title={course.title}>
        <Progress course={course} />
        <View style={styles.video}>
          <WebFrame
            url={toServerUrl(course.video_url)}
            title={`Video: ${course.title}`}
            onMessage={(message) => message === VIDEO_ENDED && markWatched()}
          />
        </View>
        <ErrorCard failure={watch.error} onRetry={markWatched} />
      </Card>
      <Quiz key={quiz} course={course} changed={quiz !== quizAtFirst} />
    </>
  );
}

export default function Lesson({ route }: ScreenProps<'Lesson'>): ReactElement {
  return (
    <Page>
      <QueryView query={useApiQuery('GET /training/{id}', { params: { id: route.params.id } })}>
        {(course) => <Module key={course.id} course={course} />}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  video: { aspectRatio: 16 / 9, borderRadius: RADIUS.field, overflow: 'hidden' },
});
