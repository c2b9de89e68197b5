import type { LibraryCharacter } from '../character';

export const emberKnight: LibraryCharacter = {
  id: 'ember-knight',
  title: 'Ember Knight',
  tags: ['fantasy', 'adventure'],
  model: 'classic',
  palette: {
    abcde: ['#dde4f0', '#a6b1c9', '#76809e', '#4e5373', '#2f2e48'],
    fgh: ['#ffe391', '#eeae3e', '#b06e2a'],
    mnop: ['#ee5240', '#c43138', '#8f2136', '#5f172f'],
    xyz: ['#fff6bd', '#ffab33', '#f2601f'],
    k: ['#17121f'],
    ij: ['#7a4a35', '#4d2c28'],
  },
  base: {
    head: `
      dccbbbbc cbbggbbc dccbbccd
      dcbbaabb bbaffabb dcbbbbcd
      dccbbbbc cbbggbbc dccbbccd
      ddcccckk kkkkkkkk ddccccdd
      dccbbckk kyxkkxyk dccbbccd
      dcccccdk kzzkkzzk dccccccd
      eddcccdd dkkkkkkd eddccdde
      eeddddde edkkkkde eeddddee

      dccbbccd eeeeeeee
      ccbbbbcc eeeeeeee
      cbbaabbc eeeeeeee
      cbaaaabc eeeeeeee
      cbaaaabc eeeeeeee
      cbbaabbc eeeeeeee
      cbbbbbbc eeeeeeee
      ccbggbcc dddddddd`,
    body: `
      dddd dceeeecd dddddddd
      dccd cbbccbbc dccccccd
      dccd baabbaab dcbbbbcd
      dccd bbbbbbbb dcbbbbcd
      dccd cbbbbbbc dccbbccd
      dddd dcbbbbcd ddccccdd
      eded ddccccdd dedeeded
      dede edcddcde ededdede
      jjjj jiiggiij jjjjjjjj
      dede denooned dddddddd
      eded ednoonde eeeeeeee
      dede deonnoed dddddddd

      dcceeccd eeeeeeee
      cbeeeebc eeeeeeee`,
    rightArm: `
      dccd
      dccd
      d
      eded
      dede
      eded
      cbbc
      dccd
      d
      ijji
      jiij
      j

      cccc jjjj`,
    rightLeg: `
      eded
      dede
      dccd
      cbbc cbac dccd
      dccd
      e
      dccd
      cbbc cabc dccd
      cbbc cabc dccd
      dccd dbcd dddd
      d
      e

      dddd eeee
      dddd jjjj`,
  },
  outer: {
    head: `
      ........ ...ff... ...mn...
      ..f..... .baffab. ...nn...
      ..gfgggg gffggffg ..onmo..
      ...hg... ...gg... ...no...
      ....hcb. ...gg... ...on...
      .....cbb b..hh..b ....o...
      ....dcba ababbaba ...p....
      ....ddcb bdbddbdb ........

      ...no... ........
      ..onmo.. ........
      ..nmmn.. ........
      ..nzmn.. ........
      ..nmzn.. ........
      ...mz... ........
      ...zm... ........
      ...ff... ........`,
    body: `
      .... gfggggfg hggggggh
      .... bagffgab onmnnmno
      .... abgyzgba onmnnmno
      .... bbgxygbb onmgfmno
      .... cbbggbbc ongyygno
      .... .cbabbc. onnggnno
      .... ..cccc.. onmnnmno
      .... ........ ponnomno
      jiij iigffgii ponnonno
      .... cbgmmgbc ponoonop
      .... dcgnngcd pooponop
      .... ..gnng.. hggggggh

      hggggggh ........
      g......g ........
      g......g ........
      gf....fg ........`,
    rightArm: `
      baab
      cbab
      ccbc
      gffg
      hhhh .... .... ....
      .
      .
      gfgg
      babc
      cbbc
      dccd .... .... ....

      cbbc ....
      baab ....
      bafb ....
      cbbc ....`,
    rightLeg: `
      cbbc bbgm .... oopo
      dccd ccgn .... popp
      hggh hhgn .... hggg
      .... ...g .... ....
      ...g gffg .... ....
      ...h hggh .... ....
      .
      .
      .
      .
      dccb baab dccd
      eddc cbbc eeee`,
  },
};
