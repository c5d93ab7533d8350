export { MembersScreen as default } from '../../../../features/companies/members/members-screen';
