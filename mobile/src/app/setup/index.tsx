export { SetupScreen as default } from '../../features/companies/setup/setup-screen';
