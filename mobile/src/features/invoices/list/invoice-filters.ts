import type { InvoiceState, InvoiceSummary } from '@fleetbook/domain/invoices/invoices.schemas';

export interface InvoiceFilter {
  value: InvoiceState | 'all' | 'uninvoiced';
  label: string;
  isCarrierOnly?: boolean;
  /** Only open work is counted: the size of the history asks for no action. */
  countKey?: Exclude<keyof InvoiceSummary, 'balances'>;
  emptyTitle: string;
  emptyText: string;
}

export const ALL_INVOICES: InvoiceFilter = {
  value: 'all',
  label: 'All',
  emptyTitle: 'No invoices yet',
  emptyText: 'An invoice follows each delivery, with its proof attached.',
};

export const INVOICE_FILTERS: InvoiceFilter[] = [
  ALL_INVOICES,
  {
    value: 'uninvoiced',
    label: 'To invoice',
    isCarrierOnly: true,
    countKey: 'uninvoicedJobCount',
    emptyTitle: 'Nothing to invoice',
    emptyText: 'A job appears here as soon as it is delivered.',
  },
  {
    value: 'draft',
    label: 'Drafts',
    isCarrierOnly: true,
    countKey: 'draftCount',
    emptyTitle: 'No drafts',
    emptyText: 'An invoice stays here until you send it.',
  },
  {
    value: 'overdue',
    label: 'Overdue',
    countKey: 'overdueCount',
    emptyTitle: 'Nothing is overdue',
    emptyText: 'An unpaid invoice moves here the day after its due date.',
  },
  {
    value: 'issued',
    label: 'Due',
    countKey: 'issuedCount',
    emptyTitle: 'Nothing is coming due',
    emptyText: 'An unpaid invoice stays here until its due date.',
  },
  {
    value: 'paid',
    label: 'Paid',
    emptyTitle: 'No paid invoices',
    emptyText: 'A paid invoice is kept here, with its PDF and its payment.',
  },
  {
    value: 'void',
    label: 'Void',
    emptyTitle: 'No void invoices',
    emptyText: 'A voided invoice keeps its number and is kept here.',
  },
];
