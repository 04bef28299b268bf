import type { ReactElement } from 'react';
import { Card } from '../../components/common/Card';
import { CardList } from '../../components/common/CardList';
import { useApiList } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/params';
import { Progress } from './Progress';

export default function Training({ navigation }: ScreenProps<'Training'>): ReactElement {
  return (
    <CardList
      pages={useApiList('GET /training', {}, { offline: true })}
      empty={{ icon: 'school-outline', title: 'No modules yet', hint: 'Operations adds them here.' }}
      renderCard={(course) => (
        <Card
          title={course.title}
          icon="play-circle-outline"
          onPress={() => navigation.navigate('Lesson', { id: course.id })}
        >
          <Progress course={course} />
        </Card>
      )}
    />
  );
}
