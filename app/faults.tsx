export { FaultsScreen as default } from '../src/screens/faults/FaultsScreen';
