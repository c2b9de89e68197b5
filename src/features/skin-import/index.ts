export { readSkinFiles } from './readSkinFiles';
export { useImportReport } from './useImportReport';
