import type { PlatformBuyer } from '@rel/domain/schemas/buyer';
import type { DeskCall, EnquiryImport } from '@rel/domain/schemas/enquiry';
import type { SealedRegistration } from '../../models/buyers/registrations';

export interface BuyerEvents extends Record<
  `registration.${'submitted' | 'accepted' | 'rejected' | 'expired'}`,
  { registration: SealedRegistration }
> {
  'registrations.phones_viewed': { registrations: SealedRegistration[] };
  'buyer.added': { buyer: PlatformBuyer };
  'buyer.enquired': { buyer_id: string };
  'buyers.imported': Pick<EnquiryImport, 'source' | 'created' | 'repeats' | 'error_count'>;
  'buyer.edited': { buyer: PlatformBuyer; before: PlatformBuyer; phone_changed: boolean };
  'buyer.taken': { buyer_id: string };
  'buyer.called': { buyer: PlatformBuyer; call: DeskCall };
  'buyer.calls_allowed': { buyer: PlatformBuyer };
  'buyer.consent_withdrawn': { agentIds: string[] };
  'buyer.erased': { references: string[]; agentIds: string[] };
  'buyer.qualified': { buyer: PlatformBuyer };
  'buyer.set_aside': { buyer: PlatformBuyer };
  'buyer.phone_viewed': { buyer: PlatformBuyer };
}
