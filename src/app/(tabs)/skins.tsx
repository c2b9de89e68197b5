export { MySkinsScreen as default } from '../../features/my-skins';
