export { describeAdjustments } from './describeAdjustments';
export { IncomingFileImporter } from './IncomingFileImporter';
export { readSkinFiles } from './readSkinFiles';
export { useImportReport } from './useImportReport';
export { useSkinImport } from './useSkinImport';
