export { LeaveCompanyScreen as default } from '../../../features/companies/account/leave-company-screen';
