export { AccountTabScreen as default } from '../../../features/companies/account/account-screen';
