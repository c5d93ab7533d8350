export { TodayScreen as default } from '../../../features/trips/today-screen';
