export { CounterOfferScreen as default } from '../../../../../features/bookings/counter-offer-screen';
