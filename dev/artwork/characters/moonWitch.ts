import type { LibraryCharacter } from '../character';

export const moonWitch: LibraryCharacter = {
  id: 'moon-witch',
  title: 'Moon Witch',
  tags: ['fantasy', 'spooky'],
  model: 'slim',
  palette: {
    1234: ['#fbeaff', '#dcc0f7', '#b293e0', '#8468bd'],
    stur: ['#ffe6d6', '#f7cbb8', '#dfa49c', '#f9a9ae'],
    abcd: ['#5b52b5', '#433b92', '#302a6e', '#201c4b'],
    fgh: ['#fff0a6', '#f7c64e', '#c4873a'],
    w: ['#ffffff'],
    k: ['#2a1a3e'],
    xy: ['#c9801f', '#ffcf4d'],
    mn: ['#c767c9', '#8e449f'],
  },
  base: {
    head: `
      33223222 22133122 33222233
      32232232 21222212 32322323
      32122122 21221212 22122122
      32212213 212s2s12 21222212
      3322322t 2kksskk2 32233223
      433232ts twxssxwt 33233233
      43323tss rwyssywr 43233234
      44334uts tsssssst 43344334

      33233233 44444444
      32222223 44444444
      22133122 4uuuuuu4
      21233212 uttttttu
      21133112 uttttttu
      12133121 uttttttu
      21233212 uttttttu
      22133122 tttttttt`,
    body: `
      cccc bbuttubb cccccccc
      cbbc bagttgab cbbbbbbc
      cbbc babggbab cbabbabc
      cbbc cbabbabc cbbbbbbc
      dccd cdgddgdc ccbbbbcc
      dccd cddggddc dccccccd
      dccd cdgddgdc dccccccd
      nnnn nmmffmmn nmmmmmmn
      cbbc cbabbabc cbbccbbc
      cbbc babbabab cbbcbbbc
      bbab bafbabbb bbacbfbb
      cbbb abbcabba babcbbab

      cbbuubbc cccccccc`,
    rightArm: `
      baab bab bab
      bbab bba bba
      cbbc cbb cbb
      cbfc bbc bbc
      cbbc cbb cbb
      bbab bab bab
      cbbb bbf bbf
      ccbc cbc cbc
      dddd ddd ddd
      uuuu uuu uuu
      tsst sst sst
      tsst tss tss

      bab ttt`,
    rightLeg: `
      babb abbc babc
      bbfb bbab bfbc
      cbbc cbbb cbbc
      d
      utut tsst uttu
      nmmn
      d
      nmmn
      d
      dccd
      dccd cbbc dddd
      k

      cccc kkkk
      cccc dddd`,
  },
  outer: {
    head: `
      dccbbbbc cbbfgbbc dccbbccd
      nnmmmmmm mmfgnmmm nnmmmmnn
      cbbaaaab baagfaab cbbaabbc
      .21..12. 12....21 .21..12.
      32..3212 2......2 32.12.23
      3....321 1......1 .3.22.3.
      .3....32 2......2 3..32..3
      43.....3 3......3 43.33.34

      cbbbbbbc ........
      bnmmmmnb ........
      bmcbbcmb ........
      bmbaabmb ........
      bmbafbmb ........
      bmcbbcmb ........
      bnmmmmnb ........
      baaaaaab ........`,
    body: `
      .... 21....12 32122123
      .... 12....21 21221212
      .... 23.fg.32 22132122
      .... 32....23 32232232
      .... .3....3. 33232323
      .... .4....4. .323323.
      .... ........ .43.334.
      .... ........ ..4mm4..
      .... ....mn.. ..mnnm..
      .... .....n.. ..n..n..

      32233223 ........
      2......2 ........
      2......2 ........
      21....12 ........`,
    rightArm: `
      abba aab aab
      cbbc bcb bcb
      .
      .
      .
      .
      .
      cbbc bab bab
      gffg gfg gfg

      aab ...`,
    rightLeg: `
      bbab abbc .... babb
      afbb bbac .... bbab
      cbbc cfbc .... cbbc
      gfgg gfgg .... hggh
      .
      .
      .
      .
      .
      cbbc bgfb cbbc cbbc`,
  },
};
