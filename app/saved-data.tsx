export { SavedDataScreen as default } from '../src/screens/failures/SavedDataScreen';
