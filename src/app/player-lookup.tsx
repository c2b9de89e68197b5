export { PlayerLookupScreen as default } from '../features/player-lookup';
