import type { LibraryCharacter } from '../character';

export const toadstoolSprite: LibraryCharacter = {
  id: 'toadstool-sprite',
  title: 'Toadstool Sprite',
  tags: ['fantasy', 'cute'],
  model: 'slim',
  palette: {
    abcd: ['#ff7a66', '#ea4a47', '#c22f42', '#8a2240'],
    efg: ['#fffcf2', '#f3e6cd', '#d3b99f'],
    1234: ['#c98a55', '#a5673f', '#7f4833', '#58302b'],
    stur: ['#ffe0c4', '#f4c3a2', '#d99d85', '#f7a090'],
    w: ['#ffffff'],
    k: ['#33202a'],
    xy: ['#39783f', '#8cc757'],
    mno: ['#9cc45c', '#6c9f48', '#467340'],
    hi: ['#8a5a3a', '#5c3a2c'],
  },
  base: {
    head: `
      33223222 22133122 33222233
      32212122 11222211 22122122
      32122122 21211212 21211212
      32212213 212s2212 21222212
      3322322t 2kksskk2 32233223
      433232ts twxssxwt 33233233
      43323tss rwyssywr 43233234
      44334uts tsssssst 43344334

      33322333 44444444
      32222223 44444444
      21233212 uuuuuuuu
      22133122 uuuuuuuu
      21133112 uttttttu
      21233212 uttttttu
      12133121 tttttttt
      21233212 tttttttt`,
    body: `
      ffff ffuttuff ffffffff
      gffg feetteef feeeeeef
      gffg fneeeenf fneeeenf
      gffg fnmmmmnf fnffffnf
      onno nmmyymmn onnnnnno
      onno nmymmymn onmnnmno
      onno onnyynno oonnnnoo
      iiii hhhhhhhh ihhffhhi
      cbbc bfeeeefb cbfbbfbc
      cbbc beeeeeeb cbfbbfbc
      bbab aeeeeeea bbabbabb
      cbbb bfeeeefb cbbbbbbc

      fffuufff cccccccc`,
    rightArm: `
      feef fef fef
      feef eef eef
      gffg ffg ffg
      gggg ggg ggg
      uttu tst tst
      tsst sst sst
      tsst sst sst
      tsst sst sst
      tsst tss tss
      nmnm mbm mbm
      tsst sst sst
      utts tst tst

      fef ttt`,
    rightLeg: `
      babb abfe cbbb
      bbeb bbbf bebc
      cbbc cbbb cbbc
      d
      uttu
      tsst
      tsst
      feef
      gffg
      ihhi
      ihhi h1hh ihhi
      i

      cccc iiii`,
  },
  outer: {
    head: `
      cbeebbab baeeabbb cbbbeebc
      cbffbcbe ebffbbeb febcffbc
      dcccfccf fccccccc ccdccccd
      gfgfgfgf f......f gfgfgfgf
      .2.3..21 1......1 3.2..2.3
      3...3.32 2......2 .3.22.3.
      .......3 3......3 4..33..4
      .......2 2......2 .4....4.

      ccbbbfec ........
      cbeebbbb ........
      bbeeaabb ........
      bbaaaaeb ........
      ebaaaabb ........
      bbaaaeeb ........
      bebaaeeb ........
      bbbabbbb ........`,
    body: `
      .... 21....12 .323323.
      .... 12....21 ..3223..
      .... 23....32 ...33...
      .... 32....23 ........
      .... bb....bb ........
      .... 2......2 ........
      .
      .
      cbbc b......b cbbbbbbc
      beba a......a bbebbebb
      bbab be....eb ebabbabe
      abbe ab....ba babbbbab

      .3....3. ........
      ........ ........
      2......2 ........
      21....12 ........`,
    rightArm: `
      feef eee eee
      eeef eef eef
      feff fef fef
      mnmn mnm mnm

      eee ...`,
    rightLeg: `
      babb abfe .... babb
      eebb bbaf .... bbee
      ffbc beba .... cbff
      cdcc ccbc .... dccd
      efef efef .... fgfg
      .
      .
      .
      mn.m .mnm nm.n n.nm
      .o.. ..o. .... .o..`,
  },
};
