export { NotFoundScreen as default } from '../bootstrap/errorScreens';
