import { createProgram } from './createProgram';
import { reportFatalError } from '../reportFatalError';

// `npm run` starts in the package root, but arguments are relative to the curator's directory.
if (process.env.INIT_CWD) process.chdir(process.env.INIT_CWD);

createProgram().parseAsync().catch(reportFatalError);
