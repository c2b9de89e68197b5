export { ExportSkinSheet } from './ExportSkinSheet';
