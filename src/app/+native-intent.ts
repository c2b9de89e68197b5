export { redirectSystemPath } from '../platform/phone/redirectSystemPath';
