export { NotFoundScreen as default } from '../src/screens/failures/NotFoundScreen';
