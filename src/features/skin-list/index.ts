export { SkinList } from './SkinList';
export { createSelection, type SkinSelection, toggleSkin } from './skinSelection';
