export { CardPaymentsScreen as default } from '../../../../features/payments/card-payments-screen';
