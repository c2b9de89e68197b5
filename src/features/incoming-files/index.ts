export { IncomingFileImporter } from './IncomingFileImporter';
