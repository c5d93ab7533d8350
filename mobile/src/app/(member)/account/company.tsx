export { CompanyDetailsScreen as default } from '../../../features/companies/details/company-details-screen';
