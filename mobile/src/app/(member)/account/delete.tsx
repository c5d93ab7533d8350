export { DeleteMemberAccountScreen as default } from '../../../features/companies/account/delete-account-screen';
