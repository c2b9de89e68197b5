import type { LibraryCharacter } from '../character';

export const snowPenguin: LibraryCharacter = {
  id: 'snow-penguin',
  title: 'Snow Penguin',
  tags: ['animals', 'cute'],
  model: 'classic',
  palette: {
    abcd: ['#6479b5', '#48588f', '#343e6c', '#242a4e'],
    efg: ['#ffffff', '#e8eefa', '#b9c7e6'],
    xyz: ['#ffd45c', '#ffa030', '#d96f24'],
    mno: ['#ff6b6b', '#e03e4f', '#a62a48'],
    k: ['#161629'],
    p: ['#ffb0bd'],
    hi: ['#8ff0d8', '#3fbfae'],
  },
  base: {
    head: `
      ccbbbbbb bbaaaabb cbbbbbbc
      cbbbabbb baabbaab cbabbabc
      cbbabbbb bffbbffb cbbaabbc
      ccbbbbbb feeffeef ccbbbbcc
      dcbbbbbf eekeekee cbcbbcbc
      dccbbbfe eekeekee dccbbccd
      ddccbbfe ppeyyepp dcdccdcd
      dddccbgf ffezzeff ddcddcdd

      ccbbbbcc dddddddd
      cbbbbbbc dddddddd
      cbbaabbc dddddddd
      bbabbabb dddddddd
      bbaaaabb gggggggg
      bbaaaabb gggggggg
      baaaaaab ffffffff
      bbaaaabb ffffffff`,
    body: `
      cccc cggggggc cccccccc
      cbbc bfeeeefb cbbbbbbc
      cbbc bfeeeefb cbabbabc
      cbbc feeeeeef cbabbabc
      cbbf feeeeeef bbabbabb
      cbbf eeeeeeee cbbbbbbc
      cbbf eeeeeeee cbbbbbbc
      dcbf feeeeeef cbbbbbbc
      dccg feeeeeef ccbbbbcc
      dccg ffeeeeff dccbbccd
      dccd gffeeffg dccccccd
      dddd cgffffgc ddccccdd

      cbbggbbc dddddddd`,
    rightArm: `
      baab
      bbab baab gggg bbab
      cbab bbab ffff cbbb
      cbbb bbbf eeee cbbc
      cbbb babf eeee cbbc
      cbab bbbf eeee cbbc
      cbbb cbbf eeee cbbc
      ccbb cbbf eeee dccc
      dcbc ccbf ffff dccc
      dccc dccg ffff dccd
      ddcd ddcc gggg ddcd
      d

      baab dddd`,
    rightLeg: `
      cbbc bffe cbbc
      cbbb bfff cbbc
      cbab bbff cbbc
      cbbb bbgf cbcc
      cbbc cbbg dccd
      dcbc cbbc dccd
      dccd
      d
      zyyz
      zyyz
      zyyx yxxy zyyz
      zzyy xzxz zzzz

      cccc zzzz
      cccc yyyy`,
  },
  outer: {
    head: `
      ...ii... ........ ........
      ...ii... ........ ........
      ...hh... ........ ........
      ..hehh.. ........ ........
      ..hhhi.. ........ ........
      ...ii... ...xx... ........
      ........ ...yy... ........
      onnmnnmm m......m onnmmnno

      .
      .
      .
      ihhhhhhi ........
      iiihhiii ........
      .
      .
      .`,
    body: `
      nmmn mmemmemm nmemmemn
      onno nnfnnfnn onfnnfno
      .... .mm..... .....mn.
      .... .ee..... .....ef.
      .... .mn..... .....no.
      .... .ef..... ........
      .... .mn..... ........
      .... .o.o.... ........
      .
      .... ........ ..baab..
      .... ........ ..cbbc..
      .... ........ ...cc...

      nnnnnnnn ........`,
    rightArm: `
      .
      .
      .
      .
      .
      .ab. .... .... ....
      cbab .... .... ....
      cbbb c... .... ...c
      dcbc c... .... ...d
      dccc d... .... ...d
      .dc. .... .... ....
      .d.. .... .... ....`,
    rightLeg: `
      .... .... .... dc..
      .... .... .... d...
      .
      .
      .
      .
      cbcb
      c.d.
      .
      .
      ...x xxxx ....
      zyyy yzyz zzzz`,
  },
};
