import type { Subscriber } from '../events';
import { leadSubscriber } from './leads';
import { noticeSubscriber } from './notices';
import { offerSubscriber } from './offers';
import { pointsSubscriber } from './points';
import { queueSubscriber } from './queue';
import { refreshSubscriber } from './refreshes';
import { staffLogSubscriber } from './staffLog';
import { textSubscriber } from './texts';

export const SUBSCRIBERS: Subscriber[] = [
  queueSubscriber,
  leadSubscriber,
  pointsSubscriber,
  offerSubscriber,
  noticeSubscriber,
  textSubscriber,
  staffLogSubscriber,
  refreshSubscriber,
];
