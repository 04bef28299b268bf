import type { Log } from './config/log';
import type { Metrics } from './config/metrics';
import type { Settings } from './config/settings';
import type { Vault } from './config/vault';
import type { Db } from './database';
import type { Events, Subscribers } from './events';
import type { FileStore } from './gateways/files';
import type { PushSender } from './gateways/push';
import type { RoutingGateway } from './gateways/routing';
import type { SmsGateway } from './gateways/sms';
import type { Hub } from './realtime/hub';
import type { AnswersUnderWay } from './services/queue';

export interface Gateways {
  sms: SmsGateway;
  push: PushSender;
  routing: RoutingGateway;
}

/** What a service needs from the running process. */
export interface Context extends Gateways {
  db: Db;
  settings: Settings;
  /** The base of links in SMS and replies. */
  publicUrl: string;
  demo: boolean;
  vault: Vault;
  files: FileStore;
  hub: Hub;
  log: Log;
  metrics: Metrics;
  subscribers: Partial<Subscribers<Events>>[];
  answers: AnswersUnderWay;
  /** Set in a staff member's request, for the staff log. */
  staffRequest?: { staff_id: string; staff_name: string; action: string; path: string };
}

export type TrxContext = Omit<Context, 'db' | 'sms' | 'push'>;
