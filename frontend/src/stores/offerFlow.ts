import { create } from 'zustand';
import type { OfferFlow } from '../services/offers/OfferFlow';

/** Null while nobody is signed in. */
export const useOfferFlow = create<{ flow: OfferFlow | null }>(() => ({ flow: null }));
