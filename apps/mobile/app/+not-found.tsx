export { UnknownRouteScreen as default } from '../src/shell/screens/unknown-route-screen';
