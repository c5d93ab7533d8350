export { InvoiceScreen as default } from '../../../../../features/invoices/detail/invoice-screen';
