export { JoinCompanyScreen as default } from '../../features/companies/setup/join-company-screen';
