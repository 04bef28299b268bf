import type { PlatformBuyer } from '@rel/domain/schemas/buyer';
import type { SealedRegistration } from '../../models/buyers/registrations';

export interface BuyerEvents extends Record<
  `registration.${'submitted' | 'accepted' | 'rejected' | 'expired'}`,
  { registration: SealedRegistration }
> {
  'registrations.phones_viewed': { registrations: SealedRegistration[] };
  'buyer.added': { buyer: PlatformBuyer };
  'buyer.edited': { buyer: PlatformBuyer; before: PlatformBuyer };
  'buyer.qualified': { buyer: PlatformBuyer };
  'buyer.set_aside': { buyer: PlatformBuyer };
  'buyer.phone_viewed': { buyer: PlatformBuyer };
}
