export { CreateCompanyScreen as default } from '../../features/companies/setup/create-company-screen';
