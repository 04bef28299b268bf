import type { PayoutRun, RunLine } from '@rel/domain/api/payouts';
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
    unit_number: string | null;
    /** The project's rate on the day of booking. */
    commission_bp: number;
    commission: number;
    stage: Generated<BookingStage>;
    document_key: string | null;
    cancel_reason: string | null;
    booked_at: Generated<string>;
    agreement_signed_at: string | null;
    /** Set by staff, in place of the project's usual days. */
    expected_on: string | null;
    expected_reason: string | null;
    updated_at: Generated<string>;
  };
  invoices: {
    id: Generated<string>;
    booking_id: string;
    agent_id: string;
    /** The year in which its April falls. */
    financial_year: number;
    /** Counts the agent's invoices in that year, through all their series. */
    serial: number;
    number: string;
    amount: number;
    taxes: JSONColumnType<TaxLine[]>;
    total: number;
    payee_sealed: string | null;
    pan_digest: string | null;
    account_digest: string | null;
    particulars: JSONColumnType<Particulars>;
    state: Generated<InvoiceState>;
    reject_reason: string | null;
    withdrawn: Generated<boolean>;
    paid_ref: string | null;
    tax_withheld: number | null;
    created_at: Generated<string>;
    approved_at: string | null;
    paid_at: string | null;
    paid_on: string | null;
  };
  invoice_series: { code: string; agent_id: string; open: Generated<boolean> };
  payee_digests: {
    agent_id: string;
    pan_digest: string;
    account_digest: string;
    pan_changed_at: string | null;
    account_changed_at: string | null;
  };
  payout_runs: {
    id: Generated<string>;
    seq: Generated<number>;
    state: Generated<PayoutRun['state']>;
    invoices: number;
    total: number;
    created_at: Generated<string>;
    downloaded_at: string | null;
  };
  payout_lines: {
    run_id: string;
    position: number;
    invoice_id: string;
    reference: string;
    tax_withheld: number;
    net: number;
    state: Generated<RunLine['state']>;
    utr: string | null;
  };
}
