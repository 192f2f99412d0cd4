export { BarometerScreen as default } from '../src/screens/barometer/BarometerScreen';
