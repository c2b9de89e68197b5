export { LaunchRedirect as default } from '../bootstrap/LaunchRedirect';
