import { create } from 'zustand';
import { deviceFlags } from '../services/deviceFlags';

const FLAG = 'show-to-buyer';

/** "Show to buyer": the phone is in someone else's hands. */
const useBuyerMode = create(() => ({ on: deviceFlags.read(FLAG) }));

/** While true, show no earning and no commission. */
export function useEarningsHidden(): boolean {
  return useBuyerMode(({ on }) => on);
}

export function earningsHidden(): boolean {
  return useBuyerMode.getState().on;
}

export function setEarningsHidden(on: boolean): void {
  useBuyerMode.setState({ on });
  deviceFlags.write(FLAG, on);
}
