export { describeLookupError } from './describeLookupError';
export { PlayerLookupScreen } from './PlayerLookupScreen';
export { usePlayerSkin } from './usePlayerSkin';
