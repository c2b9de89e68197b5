export { SkinPickerSheet } from './SkinPickerSheet';
