export { JobsScreen as default } from '../../../features/bookings/jobs-screen';
