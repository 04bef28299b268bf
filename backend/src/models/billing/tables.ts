import type { BookingStage, InvoiceState } from '@rel/domain/rules/bookingStages';
import type { TaxLine } from '@rel/domain/rules/gst';
import type { Particulars } from '@rel/domain/rules/invoiceSheet';
import type { Generated, JSONColumnType } from 'kysely';

export interface BillingTables {
  bookings: {
    id: Generated<string>;
    version: Generated<number>;
    lead_id: string;
    agent_id: string;
    unit_value: number;
    /** The project's rate on the day of booking. */
    commission_bp: number;
    commission: number;
    stage: Generated<BookingStage>;
    document_key: string | null;
    cancel_reason: string | null;
    booked_at: Generated<string>;
    agreement_signed_at: string | null;
    updated_at: Generated<string>;
  };
  invoices: {
    id: Generated<string>;
    booking_id: string;
    agent_id: string;
    /** The year in which its April falls. */
    financial_year: number;
    serial: number;
    number: string;
    amount: number;
    taxes: JSONColumnType<TaxLine[]>;
    total: number;
    payee_sealed: string | null;
    particulars: JSONColumnType<Particulars>;
    state: Generated<InvoiceState>;
    reject_reason: string | null;
    paid_ref: string | null;
    tax_withheld: number | null;
    created_at: Generated<string>;
    approved_at: string | null;
    paid_at: string | null;
  };
}
