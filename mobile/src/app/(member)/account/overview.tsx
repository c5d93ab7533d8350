export { AccountScreen as default } from '../../../features/companies/account/account-screen';
