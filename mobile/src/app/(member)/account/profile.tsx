export { ProfileScreen as default } from '../../../features/companies/account/profile-screen';
