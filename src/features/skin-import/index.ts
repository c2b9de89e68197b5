export { describeAdjustments } from './describeAdjustments';
export { hasArchiveExtension, readSkinFiles } from './readSkinFiles';
export { useImportReport } from './useImportReport';
export { useSkinImport } from './useSkinImport';
