import { runCoreWorkflow } from './runCoreWorkflow';

runCoreWorkflow()
  .catch((error: Error) => ({ errorStack: error.stack }))
  .then((result) => console.log(JSON.stringify(result)));
