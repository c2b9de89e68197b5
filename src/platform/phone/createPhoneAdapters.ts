export { createBrowserAdapters as createPhoneAdapters } from '../browser/createBrowserAdapters';
