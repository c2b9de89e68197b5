export { BodyPartsControl, EXPANDED_BODY_PARTS_WIDTH_DP } from './body-parts/BodyPartsControl';
export { ColorSheet, type ColorTab } from './color/ColorSheet';
export { ColorSwatch } from './color/ColorSwatch';
export { ReferencePanel } from './reference/ReferencePanel';
export { useReferenceImage } from './reference/useReferenceImage';
export { SKIN_EDIT_MENU_ITEMS, type SkinEditId, SkinEditSheet } from './skin-edits/SkinEditSheet';
