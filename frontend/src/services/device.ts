import { type Device, useDevice } from '../stores/device';
import { useSession } from '../stores/session';
import { accountStorage } from './accountStorage';
import { locator } from './locator';
import { pushGateway } from './push/gateway';

const STORAGE_NAME = 'location-source';

type Source = Pick<Device, 'sharing' | 'standIn'>;

const NO_SOURCE: Source = { sharing: false, standIn: null };

async function storedSource(): Promise<Source> {
  const { agentId } = useSession.getState();
  try {
    const text = agentId && (await accountStorage(agentId).getItem(STORAGE_NAME));
    const { sharing, standIn } = JSON.parse(text ?? '') as Partial<Source>;
    return { sharing: sharing === true, standIn: typeof standIn?.lat === 'number' ? standIn : null };
  } catch {
    return NO_SOURCE;
  }
}

/** Reads everything afresh, since the system's settings or another tab may have changed it. */
export async function readDevice(): Promise<Device> {
  const [location, notifications] = await Promise.all([locator.access(), pushGateway.permissionState()]);
  useDevice.setState({ location, notifications, ...(await storedSource()) });
  return useDevice.getState();
}

/** Remembers, across restarts, where this phone takes the agent's location from. */
export async function keepSource(source: Partial<Source>): Promise<void> {
  const { agentId } = useSession.getState();
  if (!agentId) return;
  const kept = { ...(await storedSource()), ...source };
  await accountStorage(agentId).setItem(STORAGE_NAME, JSON.stringify(kept));
  useDevice.setState(kept);
}

export function forgetDevice(): void {
  useDevice.setState(useDevice.getInitialState());
}
