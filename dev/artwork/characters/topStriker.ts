import type { LibraryCharacter } from '../character';

export const topStriker: LibraryCharacter = {
  id: 'top-striker',
  title: 'Top Striker',
  tags: ['sport'],
  model: 'slim',
  palette: {
    abcd: ['#5fd0ff', '#2ba3f0', '#1f78d1', '#1c529e'],
    1234: ['#5e3c35', '#43292b', '#2e1c23', '#1d121a'],
    stur: ['#b97a52', '#a06444', '#7f4a37', '#c26a55'],
    w: ['#ffffff'],
    v: ['#d9e0f0'],
    e: ['#a9b5d4'],
    k: ['#1a121c'],
    x: ['#4a2a1e'],
    y: ['#8a5530'],
    fgh: ['#fff08a', '#ffc933', '#d18f22'],
    p: ['#ff5c93'],
  },
  base: {
    head: `
      32121212 21211212 32122123
      33232323 32322323 32322323
      32121213 323tt323 32122123
      33232323 3tsssst3 32322323
      4321232t tkksskkt 32122123
      4332utts swxssxws 43322334
      443uugss rwyssywr u443344u
      uuuuutts tssuusst uttttttu

      32322323 uuuuuuuu
      21311312 uuuuuuuu
      32322323 uuuuuuuu
      21311312 uuuuuuuu
      32322323 uuuuuuuu
      21311312 uuuuuuuu
      32322323 tttttttt
      21311312 tttttttt`,
    body: `
      cccc bwuttuwb cbwwwwbc
      cbbc bawwwwab cbbbbbbc
      cbbc babbbgfb cwwbwwwc
      cbbc wabbbhgb cbwbwbwc
      cbbc wwwbbabb cbwbwbwc
      cbbc bvwwwbbc cbwbwbwc
      dcbc cbbvwwwc cbwbwwwc
      dccd cbabbvww cbbbbbbc
      dccd cbbbbbbv ccbbbbcc
      dccd dccccccd dccccccd
      evve vwwwwwwv evvvvvve
      evve vwwvvwwv evvvvvve

      bbwuuwbb eeeeeeee`,
    rightArm: `
      bwab bab bbbb bab
      bwbb bba bbbb bbb
      cwbc cbb cccc cbb
      vvvv vvv vvv
      uttu tst tst
      tsst sst sst
      tsst sst sst
      tsst sst sst
      tsst tss tss
      pppp ppp ppp
      tsst sst sst
      utts tst tst

      bab ttt
      www ttt
      bab ttt
      bab ttt`,
    rightLeg: `
      vbwv wwwv evve
      vbwv wwwv evve
      ecve vwve evve
      uttu
      tsst
      tsst sssu uttu
      vwwv
      cbbc baac cbbc
      cbbc babc cbbc
      dccd cbbd dccd
      hggf gwwg hggh
      hggg gffg hhhh

      vvvv khhk
      vvvv hhhh`,
  },
  outer: {
    head: `
      32121212 21211212 32211223
      pppppppp pppwwppp ppp22ppp
      .2.2..21 1......1 2.gffg.2
      .3.....2 2......2 3.2112.3
      .......1 ........ ..3223..
      .......g ........ ..2112..
      ........ ........ ..3223..
      ........ ........ ...22...

      32211223 ........
      21322312 ........
      32322323 ........
      21311312 ........
      32322323 ........
      21311312 ........
      32322323 ........
      21311312 ........`,
    body: `
      .... ..w..w.. ...22...
      .... ...ww... ...gg...
      .
      .
      .
      .
      .
      .
      cbbc babbabbw cbabbabc
      dccd cbccbbcc dccbbccd

      ..wwww.. ........
      ..w..w.. ........
      ..w..w.. ........
      ..w..w.. ........`,
    rightArm: `
      .
      .
      .
      vwwv www www`,
    leftArm: `
      .
      .
      gffg fkf fkf
      hggh ggg ggg`,
    rightLeg: `
      .
      .
      vbww wwwv vvvv
      .
      .
      .
      w
      .
      .
      .
      hkgf f..f hggh
      hgkg gffh hhhh`,
  },
};
