export { ModuleScreen as default } from '../src/screens/module/ModuleScreen';
