export { InviteScreen as default } from '../../../../features/companies/members/invite-screen';
