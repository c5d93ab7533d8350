export { EditSlotScreen as default } from '../../../../features/fleet/slots/edit-slot-screen';
