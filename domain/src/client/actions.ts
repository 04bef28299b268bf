import type { RouteKey } from '../api/contract';
import { splitRoute } from '../api/paths';
import { Failure } from '../failure';
import { DAY, MINUTE, SECOND } from '../rules/ist';
import type { AnyInput } from './http';

/** A code and a dial target soon expire, so a late retry needs a new one and not the first reply. */
const SHORT_LIVED: string[] = ['POST /auth/otp', 'POST /leads/{id}/call'] satisfies RouteKey[];

/** A second grant fails the first, and the reply can come between the two taps of a double tap. */
const CALL: RouteKey = 'POST /leads/{id}/call';
const DOUBLE_TAP = SECOND;

/** A write that is under way, or whose outcome never came back. */
interface Action {
  key: string;
  route: string;
  /** The record that it changes. */
  target: string;
  expiresAt: number;
  reply?: Promise<unknown>;
}

type RunAction = <Data>(
  route: string,
  input: AnyInput,
  send: (key: string) => Promise<Data>,
) => Promise<Data>;

const mayHaveActed = (error: unknown): boolean =>
  error instanceof Failure && (error.retryable || error.code === 'IN_PROGRESS');

/** Gives each user action one idempotency key. The same write is the same action until the server answers it. */
export function trackActions(newKey: () => string): RunAction {
  const actions = new Map<string, Action>();
  const fileIds = new WeakMap<Blob, string>();

  function fileId(file: Blob & Partial<File>): string {
    // A file that is picked again is a new object.
    if (file.name) return `${file.name} ${file.size} ${file.lastModified}`;
    if (!fileIds.has(file)) fileIds.set(file, newKey());
    return fileIds.get(file) as string;
  }

  return <Data>(
    route: string,
    { params = {}, query, body, file }: AnyInput,
    send: (key: string) => Promise<Data>,
  ) => {
    const { method, path } = splitRoute(route);
    const id = JSON.stringify([route, params, query, body, file && fileId(file)]);
    const target = params.id ?? path;
    for (const [otherId, other] of actions) {
      // Suspend, restore, suspend is three actions. Adding a second photo leaves the first open to a retry.
      const superseded =
        otherId !== id && other.target === target && (other.route !== route || method !== 'POST');
      if (superseded || other.expiresAt < Date.now()) actions.delete(otherId);
    }
    const life = SHORT_LIVED.includes(route) ? MINUTE : DAY;
    const action = actions.get(id) ?? { key: newKey(), route, target, expiresAt: Date.now() + life };
    actions.set(id, action);
    const finish = (): unknown => actions.get(id) === action && actions.delete(id);
    if (!action.reply) {
      action.reply = send(action.key);
      const succeed = (): unknown =>
        route === CALL ? (action.expiresAt = Date.now() + DOUBLE_TAP) : finish();
      action.reply.then(succeed, (error) => (mayHaveActed(error) ? delete action.reply : finish()));
    }
    return action.reply as Promise<Data>;
  };
}
