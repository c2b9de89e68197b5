import type { LibraryCharacter } from '../character';

export const redPanda: LibraryCharacter = {
  id: 'red-panda',
  title: 'Red Panda',
  tags: ['animals', 'cute'],
  model: 'classic',
  palette: {
    abcd: ['#f9a04b', '#e8762f', '#c4522a', '#933627'],
    efg: ['#fffaf0', '#f6e2c8', '#d9b79c'],
    mno: ['#75463c', '#573230', '#3a2228'],
    k: ['#1a1119'],
    xyz: ['#7fe8d0', '#38bfae', '#238c8f'],
    p: ['#f59a9a'],
  },
  base: {
    head: `
      ccbbbbbb bbaaaabb cbbbbbbc
      cbbbabbb baaaaaab cbabbabc
      cbbabbbb bbeaaebb cbbaabbc
      ccbbbbbb bbbbbbbb ccbbbbcc
      dcbbbbfe ebkbbkbe cbcbbcbc
      dccbbfee eckeekce dccbbccd
      ddccbcfe fcekkecf dcdccdcd
      dddccgff gcfeefcg ddcddcdd

      ccbbbbcc dddddddd
      cbbbbbbc dddddddd
      cbbaabbc dddddddd
      bbabbabb dddddddd
      bbaaaabb gggggggg
      bbaaaabb gffffffg
      baaaaaab gffffffg
      bbaaaabb gffeeffg`,
    body: `
      cccc cmmmmmmc cccccccc
      cbbc bcmmmmcb cbbbbbbc
      cbbc bcmmmmcb cbabbabc
      cbbc bmmmmmmb bbabbabb
      cbbc cmmmmmmc cbbbbbbc
      cbbc cmmnnmmc cbcbbcbc
      dcbc cmnmmnmc cbbbbbbc
      dccc cnmmmmnc ccbccbcc
      dccd dnmnnmnd dccccccd
      dccd dnnnnnnd dccccccd
      dddd donnnnod ddccccdd
      nnnn onnnnnno nnnnnnnn

      cbbmmbbc oooooooo`,
    rightArm: `
      baab
      bbab
      cbbb
      cbbc
      cdcc
      dmdm
      mmmm
      nmmn
      nmmn
      nnmn
      onno
      onno ngng onno onno

      baab onon
      baab nppn
      baab nppn
      bbab onno`,
    rightLeg: `
      dccd
      cdcd dcdm dcdc
      mdmm
      nmmn
      nmmn
      nmnn
      nmmn
      nnmn
      onno
      onnn
      onnm nmmn onno
      oooo gngn oooo

      nnnn oppo
      nnnn oppo
      nnnn onno
      nnnn popo`,
  },
  outer: {
    head: `
      ....cfe. eef..fee ........
      ....dme. emf..fme ........
      .....f.. ........ ........
      .
      .......f ........ ........
      ......fe e......e ........
      .....fee f......f ........
      zyyzyyxy y......y zyyzzyyz

      .
      .
      .
      .
      cd....dc ........
      fm....mf ........
      em....me ........
      eef..fee ........`,
    body: `
      yxxy yxxyxxxy yxxyyxxy
      zyyz zyyzyxyz zyyzzyyz
      .... ....zyz. ........
      .... ....yxy. ...ff...
      .... ....efe. ..feef..
      .... ....zyy. ..baab..
      .... ....z.z. .cbaabc.
      .... ........ .dmddmd.
      .... ........ .cbaabc.
      .... ........ .dmddmd.
      .... ........ ..cbbc..
      .... ........ ..dccd..

      yyyyyyyy ........`,
    rightArm: `
      .
      .
      .a.. ..a. .... .a..
      b.bb b.b. .... .b.b
      .c.. .c.c .... c.c.`,
    rightLeg: `
      cbcc cbc. .... cbcd
      .c.d .d.. .... d.d.`,
  },
};
