import type { Course } from '@rel/domain/api/training';
import { PASS_MARK, scoreQuiz } from '@rel/domain/rules/training';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/common/Action';
import { Callout, FailureCard } from '../../components/common/Callout';
import { OneOf } from '../../components/common/Choice';
import { Loaded } from '../../components/common/Loaded';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { WebFrame } from '../../components/common/WebFrame';
import { Words } from '../../components/common/Words';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/params';
import { RADIUS } from '../../styles/theme';
import { reachable } from '../../utils/reachable';
import { Progress } from './Progress';

function Quiz({ course: { id, quiz } }: { course: Course }): ReactElement {
  const [chosen, setChosen] = useState<(number | undefined)[]>(quiz.map(() => undefined));
  const post = useApiMutation('POST /training/{id}/progress', ['GET /training', 'GET /training/{id}']);
  const percent = scoreQuiz(quiz, chosen);
  const passed = percent >= PASS_MARK;

  function choose(question: number, option: number): void {
    post.reset();
    setChosen(chosen.map((earlier, index) => (index === question ? option : earlier)));
  }

  return (
    <Panel title="Quiz" icon="help-circle-outline">
      {quiz.map(({ q, options }, question) => (
        <View key={question}>
          <Words variant="titleSmall">{`${question + 1}. ${q}`}</Words>
          <OneOf
            label={q}
            options={[...options.keys()]}
            nameOf={(option) => options[option] ?? ''}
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
      <FailureCard failure={post.error} />
      <Action
        label="Submit answers"
        needsNetwork
        disabled={chosen.includes(undefined)}
        busy={post.isPending}
        onPress={() => post.mutate({ params: { id }, body: { percent } })}
      />
    </Panel>
  );
}

export default function Lesson({ route }: ScreenProps<'Lesson'>): ReactElement {
  return (
    <Page>
      <Loaded query={useApiQuery('GET /training/{id}', { params: { id: route.params.id } })}>
        {(course) => (
          <>
            <Panel title={course.title}>
              <Progress course={course} />
              <View style={styles.video}>
                <WebFrame url={reachable(course.video_url)} title={`Video: ${course.title}`} />
              </View>
            </Panel>
            <Quiz key={JSON.stringify(course.quiz)} course={course} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  video: { aspectRatio: 16 / 9, borderRadius: RADIUS.field, overflow: 'hidden' },
});
