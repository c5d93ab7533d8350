export { RecordStatusScreen as default } from '../../../../../features/bookings/record-status-screen';
