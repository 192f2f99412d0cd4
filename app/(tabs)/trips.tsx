export { TripsScreen as default } from '../../src/screens/trips/TripsScreen';
