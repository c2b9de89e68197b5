export { PlayerLookupScreen } from './PlayerLookupScreen';
