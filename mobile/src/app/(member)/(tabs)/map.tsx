export { VehicleMapScreen as default } from '../../../features/tracking/map/vehicle-map-screen';
