export { CreditsScreen as default } from '../../../features/companies/account/credits-screen';
