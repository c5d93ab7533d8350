export { ConnectingScreen as default } from '../features/auth/connecting-screen';
