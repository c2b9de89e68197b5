import type { Color } from '../skin/types';

export type RampGroup = 'skinTones' | 'hair' | 'cloth';

function parseRamps(...ramps: string[]): Color[][] {
  return ramps.map((ramp) => ramp.split(' ').map((digits) => Number.parseInt(`${digits}ff`, 16)));
}

/** Each ramp runs from highlight to shadow. Highlights lean warm and shadows cool. */
export const COLOR_RAMPS: Record<RampGroup, Color[][]> = {
  skinTones: parseRamps(
    'fff0e0 ffe0c8 f8cdb0 edb598 dc9a82 c07c6e',
    'fbe0b5 f2cb9b e5b482 d29b6b b98058 996548',
    'e3b583 d19d6a bc8555 a36d45 87563a 6a4130',
    'b98356 a26c44 8a5637 72432d 5a3325 43251e',
    '82563c 6d452f 5a3626 482a20 38201a 291615',
  ),
  hair: parseRamps(
    '5c5a6e 484659 383646 2a2836 1e1c28 13121b',
    'b08050 94653c 794e2f 603b26 492b1f 331d18',
    'fff4c2 f9e194 edc96c d9ab4f b9893e 916633',
    'ffb46b f59243 e0712c bf5422 983d1f 702b1c',
    'ffffff e9eaf0 d0d2de b1b4c6 9093aa 6f718b',
    'ffd9e6 ffb5d2 f88fbd e26ca8 bd5092 913d79',
  ),
  cloth: parseRamps(
    'ff9a85 f4655a dc3c42 b52839 881c33 5c152a',
    'ffd08a ffab4f f78629 d9641c ab461a 7a2f18',
    'fff6b0 ffe566 f7c937 dea423 b57c1d 85561b',
    'c5ed8c 8fd45f 59b347 378f42 246b3c 194833',
    'b3f5dc 6fe0c4 35c0b0 21979a 1b6f7d 174a5c',
    'b5e2ff 77bdf7 4893e6 336bc7 294b9c 20316b',
    'ebc7ff cd98f5 a96de0 854cc2 613699 40256b',
    'd9b384 bd9061 9e7047 7f5436 603c2a 422820',
    'ffffff d5d9e0 a3a9b6 727887 454957 1c1d26',
  ),
};
