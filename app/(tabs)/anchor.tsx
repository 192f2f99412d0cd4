export { AnchorScreen as default } from '../../src/screens/anchor/AnchorScreen';
