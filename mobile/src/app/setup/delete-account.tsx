export { DeleteAccountScreen as default } from '../../features/companies/account/delete-account-screen';
