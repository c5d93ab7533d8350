export { MarkedCarriersScreen as default } from '../../../../features/carriers/marked-carriers-screen';
