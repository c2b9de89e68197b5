export { MySkinsScreen } from './MySkinsScreen';
