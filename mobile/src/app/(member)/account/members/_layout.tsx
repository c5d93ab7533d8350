export { AdminLayout as default } from '../../../../features/companies/members/admin-layout';
