import type { LibraryCharacter } from '../character';

export const stormViking: LibraryCharacter = {
  id: 'storm-viking',
  title: 'Storm Viking',
  tags: ['adventure', 'fantasy'],
  model: 'classic',
  palette: {
    1234: ['#ffb257', '#ee8433', '#c25a28', '#8a3b24'],
    stu: ['#ffd3b0', '#eeb391', '#c98a72'],
    abcd: ['#dbe2ee', '#a3aec6', '#727d9c', '#4b5270'],
    efg: ['#fff8e4', '#e3d3b4', '#b09c85'],
    hijl: ['#4b8fc4', '#356ba3', '#284c80', '#1e335c'],
    mno: ['#a06a3e', '#754a2f', '#4a2e24'],
    w: ['#ffffff'],
    x: ['#2f6fb8'],
    y: ['#f5c74e'],
  },
  base: {
    head: `
      33222212 21211212 33222233
      32211222 22122122 32211223
      33222233 3tttttt3 32122123
      3222223t t11ss11t 32222223
      3322t2ts swxssxws 32122123
      4332u22t 2ssttss2 33222233
      43333221 12111121 43322334
      44433322 21oooo12 44333344

      33322333 44444444
      32322323 44444444
      32211223 uuuuuuuu
      21311312 uuuuuuuu
      21211212 33333333
      21311312 33333333
      21211212 22222222
      22122122 22222222`,
    body: `
      j
      jiij
      jiij ihhiihhi jiiiiiij
      jiij ihhiihhi jihiihij
      jiij ihiiiihi jihiihij
      jiij iihiihii jiiiiiij
      ljjl jiiiiiij jiiiiiij
      ljjl jjiiiijj ljjjjjjl
      o
      jiij ihhiihhi jiiiiiij
      jiij ihiiiihi jiiiiiij
      eyey

      jjjjjjjj llllllll`,
    rightArm: `
      jiij
      jiij
      uttu
      tsst
      thst tsst tttt tsst
      hsht hshs tttt shsh
      tsst
      nmmn
      nmmn
      onno
      tsst
      uttu

      iiii tttt`,
    rightLeg: `
      onno nmmn onno
      onno nmmn onno
      onno nmno onno
      onno
      onno nmmn onno
      onno
      g
      gffg
      nffn fnnf nffn
      fnnf nffn fnnf
      onnm nmmn onno
      o

      nnnn oooo`,
  },
  outer: {
    head: `
      ccbeebbb ebbaabbe ccbaabcc
      dcbfebbc fbayyabf dcbaabcd
      nmygfymm mymyymym nmymmymn
      ...gg... ...bb... ........
      ........ ........ .3.22.3.
      ......21 2......2 3.2..2.3
      ..3..221 11211211 .3.22.3.
      ..y.3212 212..212 3.3..3.3

      dccaaccd ........
      ccbaabcc ........
      cbbaabbc ........
      efaaaafe ........
      efaaaafe ........
      cbbaabbc ........
      cbbaabbc ........
      ebbaabbe ........`,
    body: `
      feef ef2112fe feeffeef
      gffg fe2112ef efeeeefe
      g.g. gf3223fg fgfeefgf
      .... .g.22.g. g.nmmn.g
      .... ...yy... .neehhn.
      .... ...22... nheabhen
      .... ...33... nehbceen
      .... ........ .nhheen.
      onno nmyyyymn onnmmnno
      .... ..myym.. ........
      .
      .

      eeffffee ........`,
    rightArm: `
      feef
      efef
      fg.g
      .
      .
      .
      .
      gffg
      nbmn mbbm nnnn nmmn
      onno

      efee ....
      eefe ....`,
    rightLeg: `
      cbcb
      dcdc
      .
      .
      .
      .
      feef
      efgf
      g..g`,
  },
};
