import { Gauge, Histogram, Registry } from 'prom-client';

const SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

export interface Metrics {
  registry: Registry;
  requests: Histogram<'route' | 'status'>;
  offerLatency: Histogram;
  waitingLeads: Gauge;
  queuedAgents: Gauge;
  outboxAge: Gauge;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const described = (name: string, help: string): { name: string; help: string; registers: Registry[] } => ({
    name,
    help,
    registers: [registry],
  });
  return {
    registry,
    requests: new Histogram({
      ...described('http_request_seconds', 'Time to answer a request'),
      labelNames: ['route', 'status'],
      buckets: SECONDS,
    }),
    offerLatency: new Histogram({
      ...described(
        'offer_latency_seconds',
        "From the start of an offer's transaction to this process's sockets",
      ),
      buckets: SECONDS,
    }),
    waitingLeads: new Gauge(described('waiting_leads', 'Leads with no owner and no pending offer')),
    queuedAgents: new Gauge(described('queued_agents', 'Agents who are taking leads')),
    outboxAge: new Gauge(
      described('outbox_age_seconds', 'Age of the oldest SMS or push that is not yet sent'),
    ),
  };
}
