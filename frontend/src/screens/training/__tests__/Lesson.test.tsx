import { screen } from '@testing-library/react-native';
import { answerWith, renderInApp } from '../../../testing/render';
import Lesson from '../Lesson';

test('the video comes from the address at which this phone reaches the server', async () => {
  const path = '/api/v1/videos/one.mp4?signature=1&view=page';
  const course = { id: 'one', title: 'Sample', topic: 'pitch', quiz: [], progress: null };
  answerWith({ 'GET /training/one': () => ({ ...course, video_url: `http://localhost${path}` }) });
  renderInApp(<Lesson route={{ params: { id: 'one' } }} />);
  const frame = await screen.findByLabelText('Video: Sample', {}, { timeout: 20_000 });
  expect(frame.props.source.uri).toBe(process.env.EXPO_PUBLIC_SERVER_URL + path);
});
