import type { LibraryCharacter } from '../character';

export const honeyBee: LibraryCharacter = {
  id: 'honey-bee',
  title: 'Honey Bee',
  tags: ['animals', 'cute'],
  model: 'slim',
  palette: {
    abcd: ['#fff08a', '#ffd23f', '#f2a52b', '#c4742a'],
    1234: ['#80524c', '#5c3a3e', '#402933', '#291c27'],
    stur: ['#b97b54', '#a26645', '#7e4935', '#cf6f5c'],
    w: ['#ffffff'],
    k: ['#1a1220'],
    xy: ['#6b3a1f', '#d9922f'],
    mno: ['#4d3c4a', '#352838', '#231a28'],
    efg: ['#f5fdff', '#cdeefc', '#98c9ec'],
    p: ['#ff9cc0'],
  },
  base: {
    head: `
      32323232 23233232 32322323
      23212321 32122123 23211232
      32323232 23233232 32322323
      23232323 3tsssst3 23233232
      3232323t tkksskkt 32322323
      433323ts swxssxws 33233233
      4433utss rwyssywr 43333334
      444uubts tssuusst 44344344

      32333323 44444444
      23244232 44444444
      32133123 uuuuuuuu
      23244232 uuuuuuuu
      32133123 uttttttu
      21244212 uttttttu
      32133123 tttttttt
      23244232 tttttttt`,
    body: `
      bbbb bbuttubb bbbbbbbb
      cbbc baabbaab cbbbbbbc
      cbbc baaaaaab cbabbabc
      onno nmmmmmmn onnnnnno
      onno nnmnnmnn onnnnnno
      cbbc baaaaaab cbabbabc
      cbbc bbabbabb cbbbbbbc
      onno nmmmmmmn onnnnnno
      onno nnnnnnnn onnnnnno
      dccd cbbbbbbc dccccccd
      onno nmnmmnmn ononnono
      onno mnmnnmnm nonoonon

      bbbuubbb oooooooo`,
    rightArm: `
      baab bab bab
      bbab bba bba
      cbbc cbb cbb
      onno nmn nmn
      onno nnn nnn
      bbab bab bab
      cbbc cbb cbb
      onno nmn nmn
      onno nnn nnn
      cdcd cbc cbc
      tsst sst sst
      utts tst tst

      bab ttt`,
    rightLeg: `
      onno
      onno
      uttu
      tsst
      tsst
      baab
      onno nmmn onno
      cbbc baab cbbc
      onno nmmn onno
      cbbc baab cbbc
      onno neen onno
      o

      oooo oooo
      oooo cccc`,
  },
  outer: {
    head: `
      .21212b. 21...epe 21....12
      2121212. 1baaabe1 12....21
      3212123. 2......2 23....32
      .32323.. ........ 3......3
      ..343... ........ ........

      ........ ........
      22....22 ........
      121..121 ........
      212..212 ........
      121..121 ........
      21.aa.12 ........
      bbboobbb ........
      ..a..a.. ........`,
    body: `
      .... .ee..ee. ff....ff
      f... ..f..f.. eef..fee
      f... ........ eeeffeee
      g... ........ feeffeef
      .... ........ .gffffg.
      .... ........ .feffef.
      .... ........ feeggeef
      .... ........ gfg..gfg
      .
      .
      nmnm mnmnnmnm nmnmmnmn
      mnmn nmnmmnmn mnmaamnm

      .
      .e....e. ........`,
    rightArm: `
      .
      .
      .
      .
      .
      baab aab aab
      cbbb bbb bbb
      nmmn mmn mmn
      onno nno nno`,
    rightLeg: `
      nmnm mnmn .... nmnm
      baba abab .... bcbc
      e.e. .e.e .... f.f.
      .
      .
      .
      .
      .
      .
      .
      .... .pp. .... ....
      feef`,
  },
};
