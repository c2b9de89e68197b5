export { describeSaveOutcome } from './describeSaveOutcome';
export { ExportButtons } from './ExportButtons';
