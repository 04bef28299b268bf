import { type Device, useDevice } from '../stores/device';
import { useSession } from '../stores/session';
import { accountStorage } from './accountStorage';
import { geolocation } from './geolocation';
import { pushGateway } from './push/gateway';

const STORAGE_NAME = 'location-source';

type Source = Pick<Device, 'sharing' | 'demoLocation'>;

/** As released versions wrote it, so these keys never change. */
interface StoredSource {
  sharing?: boolean;
  standIn?: Source['demoLocation'];
}

const NO_SOURCE: Source = { sharing: false, demoLocation: null };

async function readLocationSource(): Promise<Source> {
  const { agentId } = useSession.getState();
  try {
    const text = agentId && (await accountStorage(agentId).getItem(STORAGE_NAME));
    const { sharing, standIn } = JSON.parse(text ?? '') as StoredSource;
    return { sharing: sharing === true, demoLocation: typeof standIn?.lat === 'number' ? standIn : null };
  } catch {
    return NO_SOURCE;
  }
}

/** Reads everything afresh, since the system's settings or another tab may have changed it. */
export async function readDevice(): Promise<Device> {
  const [location, precise, notifications] = await Promise.all([
    geolocation.getPermission(),
    geolocation.isPrecise(),
    pushGateway.permissionState(),
  ]);
  useDevice.setState({ location, precise, notifications, ...(await readLocationSource()) });
  return useDevice.getState();
}

/** Remembers, across restarts, where this phone takes the agent's location from. */
export async function saveLocationSource(source: Partial<Source>): Promise<void> {
  const { agentId } = useSession.getState();
  if (!agentId) return;
  const saved = { ...(await readLocationSource()), ...source };
  const stored: StoredSource = { sharing: saved.sharing, standIn: saved.demoLocation };
  await accountStorage(agentId).setItem(STORAGE_NAME, JSON.stringify(stored));
  useDevice.setState(saved);
}

export function resetDevice(): void {
  useDevice.setState(useDevice.getInitialState());
}
