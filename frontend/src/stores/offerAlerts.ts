import { create } from 'zustand';

export interface OfferAlerts {
  sound: boolean;
  vibration: boolean;
}

export const useOfferAlerts = create<OfferAlerts>(() => ({ sound: true, vibration: true }));
