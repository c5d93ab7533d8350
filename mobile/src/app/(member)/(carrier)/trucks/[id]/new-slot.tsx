export { NewSlotScreen as default } from '../../../../../features/fleet/slots/new-slot-screen';
